import { vi } from 'vitest';
import { OutboxWorker } from '../../src/push/outboxWorker.js';
import { silentLogger } from './testDatabase.js';

export function createMockSender(result = { outcome: 'sent' }) {
  return { send: vi.fn(async () => result) };
}

/** Runs one iteration of a new FCM worker and stores its results. */
export async function deliverDueNotifications(database, sender, logger = silentLogger) {
  const worker = new OutboxWorker(database, 'fcm', sender, logger);
  await worker.startDueSends();
  await worker.drainSends();
}
