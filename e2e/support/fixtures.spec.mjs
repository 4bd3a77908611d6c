import { expect, test } from './fixtures.mjs';

test('the preview renders a sample spot from the real server', async ({
  page,
}) => {
  await page.goto('/?language=en&now=2027-01-14T03:00:00Z');

  await expect(page.getByText('喫茶こもれび 渋谷店').first()).toBeVisible();
});

test.fail('a console error fails its test', async ({ page }) => {
  await page.evaluate(() => console.error('Expected console error.'));
});

test.fail('an uncaught exception fails its test', async ({ page }) => {
  await page.setContent('<script>throw new Error("Expected.")</script>');
});
