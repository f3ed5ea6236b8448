import { hash } from 'node:crypto';
import type { StateCode } from '../states/states.js';

const INCIDENT_ID_LENGTH = 16;

/** Shared links contain this id, so its derivation must never change. */
export function createIncidentId(stateCode: StateCode, sourceId: string): string {
  return hash('sha256', `${stateCode}:${sourceId}`).slice(0, INCIDENT_ID_LENGTH);
}
