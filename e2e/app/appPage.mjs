/** An ordinary Thursday, in Japan time. */
const DEFAULT_TIME = '2027-01-14T12:00';

/** The preview, as a user finds its controls: by role and label. */
export function createAppPage(page) {
  const getControl = (role, name) =>
    page.getByRole(role, { name, exact: true });
  const pressControl = (role, name) => getControl(role, name).click();
  const map = page.getByRole('region', { name: 'Map of spots with outlets' });

  return {
    map,
    card: getControl('button', /^Nearest (open )?spot,/),
    pins: map.getByRole('button', { name: /, / }),
    /** The rows of the list on the visible tab. */
    rows: getControl('button', /, [\d.]+ k?m, /),
    getControl,
    pressControl,
    getText: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }).last(),

    /** `parameters` are the preview's URL parameters. Launching again keeps the stored data. */
    launch({ time = DEFAULT_TIME, ...parameters } = {}) {
      const query = new URLSearchParams({
        language: 'en',
        now: `${time}+09:00`,
        ...parameters,
      });
      return page.goto(`/?${query}`);
    },

    async enterAreaQuery(text) {
      await pressControl('button', 'Search by area');
      await getControl('textbox', 'Place name').pressSequentially(text);
      await page.keyboard.press('Enter');
    },

    /** Starts and ends on the spot's detail screen. */
    async reportNoOutlet() {
      await pressControl('button', 'Report');
      await pressControl('radio', 'No outlet');
      await pressControl('button', 'Send report');
    },
  };
}

export function getLabels(locator) {
  return locator.evaluateAll(elements =>
    elements.map(element => element.ariaLabel),
  );
}
