import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

interface RepeatedTask {
  name: string;
  /** Resolves to the delay before the next iteration, in milliseconds. */
  runIteration: () => Promise<number>;
  /** The delay after an iteration that rejected. */
  errorDelayMs: number;
  logger: Logger;
  signal: AbortSignal;
}

/** Runs iterations one after another. Resolves when `signal` aborts and never rejects. */
export async function repeatTask(task: RepeatedTask): Promise<void> {
  const { name, runIteration, errorDelayMs, logger, signal } = task;
  while (!signal.aborted) {
    const delayMs = await runIteration().catch((error: unknown) => {
      if (!signal.aborted) logger.error({ task: name, error }, 'Background task failed');
      return errorDelayMs;
    });
    await setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
  }
}
