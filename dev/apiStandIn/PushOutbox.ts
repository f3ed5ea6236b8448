import { STATES } from '@/constants/states';
import { de } from '@/locales/de';
import type { Incident } from '@/services/api';
import { getDistrictName } from '@/utils/districts';
import type { PushMessage } from '../push/pushMessage';

function isNotifiable({ stateCode, status, isDrill }: Incident): boolean {
  return STATES[stateCode].alertsSupported && status === 'active' && !isDrill;
}

function composeMessage(incident: Incident): Omit<PushMessage, 'id'> {
  const typeText = incident.typeText ?? de.incident.type[incident.type];
  const districtName = getDistrictName(incident.districtId);
  const locationName =
    incident.municipality ??
    (districtName ? `Bezirk ${districtName}` : de.common.states[incident.stateCode]);
  return {
    title: `${typeText} – ${locationName}`,
    body: incident.departments.map(({ name }) => name).join(', '),
    incidentId: incident.id,
  };
}

/** Records the messages that the server would send. */
export class PushOutbox {
  private readonly entries: { pushToken: string; message: PushMessage }[] = [];
  private readonly firstMessageId = Date.now();

  /** Records one message for each token in `subscriptions` that follows the new `incident`. */
  recordMessages(incident: Incident, subscriptions: Record<string, string[]>): void {
    if (!isNotifiable(incident)) return;
    for (const [pushToken, departmentIds] of Object.entries(subscriptions)) {
      if (!departmentIds.some((id) => incident.departmentIds.includes(id))) continue;
      const message = {
        id: this.firstMessageId + this.entries.length,
        ...composeMessage(incident),
      };
      this.entries.push({ pushToken, message });
    }
  }

  listMessages(pushToken: string): PushMessage[] {
    return this.entries
      .filter((entry) => entry.pushToken === pushToken)
      .map(({ message }) => message);
  }
}
