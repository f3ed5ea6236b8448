/** Answers a POST of `{ pushToken }` with `{ messages }`, oldest first. */
export const PUSH_MESSAGES_PATH = '/dev/push-messages';

/** A message that a fake sender recorded. */
export interface PushMessage {
  /** Ascending, also across restarts of the sender. */
  id: number;
  title: string;
  body: string;
  incidentId: string;
}
