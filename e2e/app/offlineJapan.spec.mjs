import { expect, ISLAND, test } from './fixtures.mjs';

const POSITION_BY_CITY = {
  Kyoto: { lat: 34.9858, lng: 135.7588 },
  Sapporo: { lat: 43.0687, lng: 141.3508 },
  Naha: { lat: 26.2144, lng: 127.6792 },
};

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.pressControl('tab', 'Settings');
  await app.pressControl('button', 'Save');
  await app.getText(/spots · saved 14 Jan 2027/).waitFor();
});

for (const [city, position] of Object.entries(POSITION_BY_CITY)) {
  test(`the card, list and detail work offline in ${city}`, async ({ app }) => {
    await app.launch({ ...position, offline: 1 });
    await expect(app.getText('Offline – data from 14 Jan')).toBeVisible();
    await expect(app.card).toBeInViewport();

    await app.pressControl('tab', 'Nearby');
    await app.rows.first().click();
    await expect(app.getControl('heading', 'Opening hours')).toBeVisible();
  });
}

test('an area without spots shows the empty state offline', async ({ app }) => {
  await app.launch({ ...ISLAND, offline: 1 });

  await expect(app.getText('No spots within 3 km')).toBeVisible();
});
