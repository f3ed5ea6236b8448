import { expect, test } from '../support/productionTest';

const NOT_PUBLISHED = 'not published by source';

test('acceptance check 3: detail with missing fields', async ({ page, backend }) => {
  await backend.publishIncident({ state: 'OO', omit: ['departments'] });
  await page.goto('/state/OO');

  await page.getByTestId('incident-row').click();

  await expect(page.getByTestId('field-Dispatched')).toContainText(NOT_PUBLISHED);
});

for (const [label, omittedField] of [
  ['Wording of the source', 'type'],
  ['Code of the source', 'type'],
  ['Municipality', 'municipality'],
  ['District', 'location'],
] as const) {
  test(`says that "${label}" is not published`, async ({ page, backend }) => {
    const { id } = await backend.publishIncident({ state: 'NO', omit: [omittedField] });

    await page.goto(`/incident/${id}`);

    await expect(page.getByTestId(`field-${label}`)).toContainText(NOT_PUBLISHED);
  });
}

test('says that Lower Austria publishes no source timestamp', async ({ page, backend }) => {
  const { id } = await backend.publishIncident({ state: 'NO' });

  await page.goto(`/incident/${id}`);

  await expect(page.getByTestId('field-Source timestamp')).toContainText(NOT_PUBLISHED);
});

test('invents no time of day for an earlier Styrian incident', async ({ page, backend }) => {
  const { id } = await backend.publishIncident({ state: 'ST', minutesAgo: 2 * 24 * 60 });

  await page.goto(`/incident/${id}`);

  await expect(page.getByText(`time of day ${NOT_PUBLISHED}`)).toBeVisible();
});
