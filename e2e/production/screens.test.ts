import { expect, test } from '../support/productionTest';
import { IMPRINT_VARIABLES, publishSampleIncidents, SCREENS } from '../support/screens';

test.use({ serverVariables: IMPRINT_VARIABLES });

test('no screen requests anything from another origin or sets a cookie', async ({
  page,
  context,
  backend,
}) => {
  const incident = await publishSampleIncidents(backend);
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  for (const { openScreen } of SCREENS) await openScreen(page, incident);

  expect([...origins]).toEqual([backend.url]);
  expect(await context.cookies()).toEqual([]);
});

test('each screen has its own page title', async ({ page, backend }) => {
  const incident = await publishSampleIncidents(backend);

  for (const { title, openScreen } of SCREENS) {
    await openScreen(page, incident);
    await expect(page).toHaveTitle(new RegExp(`^${title}.* – Einsatzblick$`));
  }
});
