import { expect, type Page } from '@playwright/test';
import type { Incident } from '@/services/api';
import type { Backend } from './Backend';

export interface Screen {
  name: string;
  /** The start of the page title. */
  title: string;
  /** Resolves once the screen shows its data. `incident` comes from `publishSampleIncidents`. */
  openScreen: (page: Page, incident: Incident) => Promise<void>;
}

export const IMPRINT_VARIABLES = {
  IMPRINT_NAME: 'Beispielverein',
  IMPRINT_ADDRESS: 'Beispielweg 1, 3100 St. Pölten',
  IMPRINT_EMAIL: 'kontakt@example.org',
};

/** Publishes every badge, tag and district color, and returns a fire in Baden. */
export async function publishSampleIncidents(backend: Backend): Promise<Incident> {
  const [fire] = await Promise.all([
    backend.publishIncident({ state: 'NO', scenario: 'fire', department: ['Baden'] }),
    backend.publishIncident({ state: 'NO', scenario: 'technical', department: ['Baden'] }),
    backend.publishIncident({ state: 'NO', scenario: 'hazmat', department: ['Baden'] }),
    backend.publishIncident({ state: 'NO', scenario: 'drill', municipality: 'Horn' }),
    backend.publishIncident({ state: 'NO', scenario: 'rescue', omit: ['location'] }),
  ]);
  return fire;
}

function defineTextScreen(title: string, path: string, text: string): Screen {
  return {
    name: title,
    title,
    openScreen: async (page) => {
      await page.goto(path);
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    },
  };
}

async function waitForRows(page: Page): Promise<void> {
  await expect(page.getByTestId('incident-row').filter({ visible: true }).first()).toBeInViewport();
}

export const SCREENS: Screen[] = [
  {
    name: 'Map',
    title: 'Lower Austria',
    openScreen: async (page) => {
      await page.goto('/state/NO');
      await waitForRows(page);
      await expect(page.getByTestId('incident-marker')).toBeVisible();
    },
  },
  {
    name: 'History',
    title: 'History',
    openScreen: async (page, { alarmAt }) => {
      // The day in Vienna could otherwise end between the alarm and the first render.
      await page.clock.setFixedTime(alarmAt);
      await page.goto('/archive');
      await waitForRows(page);
    },
  },
  {
    name: 'Departments',
    title: 'Departments',
    openScreen: async (page) => {
      await page.goto('/search');
      await page.getByRole('searchbox').fill('Baden');
      await page.getByRole('button', { name: 'Add Baden to favorites' }).click();
      await expect(page.getByTestId('favorites')).toContainText('3 incidents reported');
    },
  },
  {
    name: 'Incident Detail',
    title: 'Wohnhausbrand',
    openScreen: async (page, { id }) => {
      await page.goto(`/incident/${id}`);
      await expect(page.getByText('Approximate area, not the scene')).toBeVisible();
    },
  },
  {
    name: 'Department Page',
    title: 'Baden',
    openScreen: async (page, { departmentIds }) => {
      await page.goto(`/department/${departmentIds[0]}`);
      await waitForRows(page);
    },
  },
  defineTextScreen('Settings', '/settings', 'Theme'),
  defineTextScreen('About', '/about', 'Einsatzblick is independent'),
  defineTextScreen('Data sources', '/sources', 'WASTL'),
  defineTextScreen('Privacy', '/privacy', 'push token'),
  defineTextScreen('Imprint', '/imprint', IMPRINT_VARIABLES.IMPRINT_NAME),
];
