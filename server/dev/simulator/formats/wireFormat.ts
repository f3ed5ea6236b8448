import type { SimulatedIncident } from '../simulatedIncident.js';

/** Writes simulated incidents the way one state's source does. */
export interface WireFormat {
  /** How long an ended incident stays in the feed. */
  endedRowRetentionMinutes: number;
  publishesEndTime: boolean;
  renderFeed(incidents: SimulatedIncident[], now: Date): string;
}
