import type { PushSender, PushSenders } from '../src/push/pushSender.js';
import { type PushProvider, pushProviderSchema } from '../src/subscriptions/schemas.js';

interface RecordedMessage {
  id: number;
  title: string;
  body: string;
  incidentId: string;
}

/** Stands in for both push providers and records what they would deliver. */
export class FakePush {
  readonly senders: PushSenders = new Map(
    pushProviderSchema.options.map((provider) => [provider, this.createSender(provider)]),
  );
  private readonly messagesByToken = new Map<string, RecordedMessage[]>();
  /** Starts at the current time, so that ids also ascend across restarts. */
  private nextId = Date.now();

  listMessages(pushToken: string): RecordedMessage[] {
    return this.messagesByToken.get(pushToken) ?? [];
  }

  private createSender(provider: PushProvider): PushSender {
    return {
      send: (token, title, body, { incidentId }) => {
        const pushToken = `${provider}:${token}`;
        const message = { id: this.nextId++, title, body, incidentId };
        this.messagesByToken.set(pushToken, [...this.listMessages(pushToken), message]);
        return Promise.resolve({ outcome: 'sent' });
      },
    };
  }
}
