import { getLocationLabel, getTypeLabel } from '../incidents/germanText.js';
import type { Incident } from '../incidents/schemas.js';

// Together these limits keep a payload below 2,000 bytes; providers reject more than 4,096.
const MAX_TITLE_PART_BYTES = 250;
const MAX_BODY_BYTES = 900;

const ELLIPSIS = '…';

function truncateText(text: string, maxBytes: number): string {
  if (Buffer.byteLength(text) <= maxBytes) return text;
  const buffer = new Uint8Array(maxBytes - Buffer.byteLength(ELLIPSIS));
  return text.slice(0, new TextEncoder().encodeInto(text, buffer).read) + ELLIPSIS;
}

export function composeMessage(incident: Incident): { title: string; body: string } {
  const titleParts = [getTypeLabel(incident), getLocationLabel(incident)];
  const departmentNames = incident.departments.map(({ name }) => name);
  return {
    title: titleParts.map((part) => truncateText(part, MAX_TITLE_PART_BYTES)).join(' – '),
    body: truncateText(departmentNames.join(', '), MAX_BODY_BYTES),
  };
}
