import { expect, test } from './fixtures.mjs';

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=link]';

const STEPS_BY_SCREEN = {
  Map: [],
  Nearby: [['tab', 'Nearby']],
  Favourites: [['tab', 'Favourites']],
  Settings: [['tab', 'Settings']],
  'Area search': [['button', 'Search by area']],
  'Spot detail': [['button', 'Details']],
  Report: [
    ['button', 'Details'],
    ['button', 'Report'],
  ],
};

test.use({ viewport: { width: 320, height: 568 } });

for (const [screenName, steps] of Object.entries(STEPS_BY_SCREEN)) {
  test(`every control on ${screenName} is large enough for a thumb`, async ({
    app,
    page,
  }) => {
    await app.launch();
    await app.card.waitFor();
    for (const [role, name] of steps) {
      await app.pressControl(role, name);
    }

    const sizes = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll(elements =>
        elements.flatMap(element => [
          element.offsetWidth,
          element.offsetHeight,
        ]),
      );
    expect(sizes).not.toHaveLength(0);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
  });
}

test('Directions stays in view when warnings make the card taller than the sheet', async ({
  app,
}) => {
  await app.launch({ time: '2027-01-14T21:58' });
  await app.getText('Closes before you arrive').waitFor();

  await expect(app.getControl('button', 'Directions').first()).toBeInViewport({
    ratio: 1,
  });
});

test('the sheet expands to the next spots', async ({ app }) => {
  await app.launch();
  await app.card.waitFor();
  await app.pressControl('button', 'More spots nearby');

  await expect(app.getControl('heading', 'More spots nearby')).toBeInViewport();
});

test('the list keeps its scroll position on return from detail', async ({
  app,
}) => {
  await app.launch();
  await app.pressControl('tab', 'Nearby');
  await app.rows.nth(7).click();
  await app.pressControl('button', 'Back');

  await expect(app.rows.nth(7)).toBeInViewport();
});
