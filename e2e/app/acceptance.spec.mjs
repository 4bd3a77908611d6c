import { createReport } from '../contract/createReport.mjs';
import { getLabels } from './appPage.mjs';
import { expect, ISLAND, test } from './fixtures.mjs';

test('check 1: first launch', async ({ app }) => {
  await app.launch({ permission: 'prompt' });
  await app.pressControl('button', 'Continue');

  await expect(app.card).toHaveAccessibleName(
    /^Nearest open spot, .*渋谷店, .* \d+ m, \d+ min walk, Open/,
  );
  await expect(
    app.map.getByRole('button', { name: /^喫茶こもれび 渋谷店/ }),
  ).toBeInViewport();
});

test('check 2: location denied', async ({ app }) => {
  await app.launch({ permission: 'denied' });
  await app.pressControl('button', 'Continue');
  await app.pressControl('button', 'Location off – search by area');

  await expect(app.getControl('heading', 'Search by area')).toBeVisible();
});

test('check 3: postal code search', async ({ app }) => {
  await app.launch(ISLAND);
  await app.enterAreaQuery('1500002');

  await expect(app.card).toHaveAccessibleName(/From .*Shibuya/);
  await expect(app.getControl('img', 'Searched area')).toBeInViewport();
  await expect(app.pins.first()).toBeInViewport();
});

test('check 4: invalid postal code', async ({ app, page }) => {
  const firstSearchRequest = page.waitForRequest(/\/api\/places/);
  await app.launch();
  await app.enterAreaQuery('12ab');

  await expect(page.getByRole('alert')).toHaveText(/A postal code is 7 digits/);
  // A later valid query being the first request shows that the invalid one sent none.
  await app.getControl('textbox', 'Place name').fill('kyoto');
  expect((await firstSearchRequest).url()).toContain('q=kyoto');
});

for (const [description, time, expectedLabel] of [
  ['Wednesday 12:00', '2027-01-13T12:00', 'Closed – opens 08:00'],
  ['Thursday 21:59', '2027-01-14T21:59', 'Open · closes 22:00'],
  ['Thursday 22:00', '2027-01-14T22:00', 'Closed – opens 08:00'],
]) {
  test(`check 5: open-now check, ${description}`, async ({
    app,
    insertIslandSpot,
  }) => {
    await insertIslandSpot({
      hours: [0, 1, 2, 3, 4, 5, 6].map(day => ({
        day,
        open: '08:00',
        close: '22:00',
      })),
      closedDays: { weekdays: [3], irregular: false, note: null },
    });
    await app.launch({ ...ISLAND, time });

    await expect(app.card).toContainText(expectedLabel);
  });
}

test('check 6: past-midnight closing', async ({ app, insertIslandSpot }) => {
  await insertIslandSpot({
    hours: [{ day: 5, open: '10:00', close: '26:00' }],
  });
  await app.launch({ ...ISLAND, time: '2027-01-16T01:30' });

  await expect(app.card).toContainText('Open · closes 02:00');
});

test('check 7: category filter', async ({ app }) => {
  const getCategories = async locator => {
    const labels = await getLabels(locator);
    return new Set(
      labels.map(
        label =>
          /(Cafe|Family restaurant|Fast food|Other)(?=,| ·)/.exec(label)[1],
      ),
    );
  };
  await app.launch();
  await app.pressControl('checkbox', 'Fast food');

  await expect
    .poll(() => getCategories(app.pins))
    .toEqual(new Set(['Fast food']));
  await app.pressControl('tab', 'Nearby');
  await expect
    .poll(() => getCategories(app.rows))
    .toEqual(new Set(['Fast food']));
});

test('check 8: report submission', async ({ app, insertIslandSpot }) => {
  await insertIslandSpot();
  await app.launch(ISLAND);
  await app.card.click();

  await app.reportNoOutlet();
  await expect(app.getText('Thank you for your report')).toBeInViewport();
  await app.reportNoOutlet();
  await expect(app.getText('Already reported today')).toBeInViewport();
});

test('check 9: flagging threshold', async ({
  app,
  apiUrl,
  request,
  insertIslandSpot,
}) => {
  const spot = await insertIslandSpot();
  const postReport = () =>
    request.post(`${apiUrl}/reports`, {
      data: createReport(spot),
    });
  await Promise.all([postReport(), postReport()]);
  await app.launch(ISLAND);
  await app.card.click();
  await app.reportNoOutlet();

  await expect(app.getText(/^Several people report/)).toBeVisible();
});

test('check 10: offline report', async ({
  app,
  context,
  database,
  insertIslandSpot,
}) => {
  const spot = await insertIslandSpot();
  const countReports = async () =>
    (await database.query('SELECT FROM reports WHERE spot_id = $1', [spot.id]))
      .rowCount;
  await app.launch(ISLAND);
  await app.card.click();

  await context.setOffline(true);
  await app.reportNoOutlet();
  await expect(app.getText('Will send when online')).toBeInViewport();
  expect(await countReports()).toBe(0);

  await context.setOffline(false);
  await expect.poll(countReports).toBe(1);
});

test('check 11: offline map', async ({ app }) => {
  await app.launch();
  await app.card.waitFor();
  await app.launch({ offline: 1, time: '2027-01-16T12:00' });

  await expect(app.getText('Offline – data from 14 Jan')).toBeVisible();
  await expect(app.card).toBeInViewport();
  await expect(app.pins.first()).toBeInViewport();
});

test('check 12: favourites', async ({ app }) => {
  const starLabel = 'Favourite: 喫茶こもれび 渋谷店';
  await app.launch();
  await app.pressControl('tab', 'Nearby');
  await app.pressControl('checkbox', starLabel);
  await app.pressControl('tab', 'Favourites');
  await expect(app.rows).toHaveAccessibleName(/^喫茶こもれび 渋谷店/);

  await app.pressControl('checkbox', starLabel);
  await expect(app.getText('Star a spot to keep it here.')).toBeVisible();
});
