import { expect } from '@playwright/test';
import type { Incident, StateCode, StateIncidents, StateList } from '@/services/api';
import { postJson } from '../../server/dev/postJson';
import type { IncidentCommand } from '../../server/dev/simulator/incidentCommand';

export type IncidentOptions = Partial<IncidentCommand> & { state: StateCode };

/** Also used outside the test runner, where Playwright's configured timeout does not apply. */
const POLL_OPTIONS = { intervals: [100], timeout: 120_000 };

/** A running API and the simulator that feeds it. */
export class Backend {
  constructor(
    readonly url: string,
    private readonly commandUrl: string,
  ) {}

  async fetchJson<Body>(path: string): Promise<Body> {
    return (await fetch(this.url + path)).json();
  }

  async sendCommand(command: string, options: object = {}): Promise<Response> {
    const response = await postJson(`${this.commandUrl}/${command}`, options);
    if (!response.ok) throw new Error(`The command "${command}" failed: ${await response.text()}`);
    return response;
  }

  async waitForState(
    code: StateCode,
    predicate: (state: StateIncidents) => boolean,
  ): Promise<void> {
    const path = `/states/${code}/incidents`;
    await expect.poll(async () => predicate(await this.fetchJson(path)), POLL_OPTIONS).toBe(true);
  }

  async waitForFirstPolls(): Promise<void> {
    const listPendingStates = async (): Promise<unknown[]> => {
      const { states } = await this.fetchJson<StateList>('/states');
      return states.filter(({ sourceConfigured, sourceOk }) => sourceConfigured && !sourceOk);
    };
    await expect.poll(listPendingStates, POLL_OPTIONS).toEqual([]);
  }

  /** Adds an incident to a simulated source and waits until the API lists it. */
  async publishIncident(options: IncidentOptions): Promise<Incident> {
    const response = await this.sendCommand('incident', options);
    const { incident }: { incident: Incident } = await response.json();
    await this.waitForState(options.state, ({ incidents }) =>
      incidents.some(({ id }) => id === incident.id),
    );
    return incident;
  }
}
