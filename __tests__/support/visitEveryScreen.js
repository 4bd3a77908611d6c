import { createI18n } from '../../src/i18n/i18n';
import { createDailyHours, createSpot } from './fixtures';
import { SERVER_ERROR, setResponse } from './networkResponses';
import { PLACES } from './placeFixtures';
import { launchOnNewDevice, pressControl } from './renderApp';
import {
  openTab,
  pasteText,
  pressButton,
  pressDialogButton,
  resumeApp,
  setConnection,
  typeText,
} from './userActions';

const spots = [
  createSpot({ name: 'Gated', distanceMeters: 100, isInsideGate: true }),
  createSpot({ name: 'Open', distanceMeters: 300, hasWifi: true }),
  createSpot({ name: 'Unknown', distanceMeters: 310, hours: [] }),
  createSpot({
    name: 'Flagged',
    distanceMeters: 600,
    status: 'flagged',
    hours: createDailyHours('17:00', '23:00'),
  }),
];

async function visitMap({ device, t, inspectScreen }) {
  inspectScreen('Location explanation');
  await pressDialogButton(t('permission.continue'));
  device.services.location.requestPermission.mockResolvedValue('blocked');
  await pressButton(t('map.recentre'));
  inspectScreen('Location blocked');
  await pressDialogButton(t('permission.openSettings'));
  await pressControl('checkbox', t('category.cafe'));
  inspectScreen('Map with no spot in the radius');
  device.services.location.checkPermission.mockResolvedValue('precise');
  await resumeApp(device);
  await pressButton(t('card.nextSpots'));
  inspectScreen('Map');
  await pressButton(t('card.nextSpots'));
}

async function visitAreaSearch({ t, inspectScreen }) {
  await pressButton(t('search.title'));
  inspectScreen('Area search');
  await typeText(t('search.mode.name'), '1500002', { submitEditing: true });
  inspectScreen('Map with a searched area');
  await pressButton(t('map.returnToPosition'));
  await pressButton(t('search.title'));
  await typeText(t('search.mode.name'), '府中');
  inspectScreen('Area search with results');
  await pressControl('radio', t('search.mode.postalCode'));
  await pasteText(t('search.mode.postalCode'), '12ab');
  inspectScreen('Area search with an error');
  await pressButton(t('common.back'));
}

async function visitDetailAndReport({ t, inspectScreen }) {
  await pressButton(/^Flagged/);
  inspectScreen('Spot detail');
  await pressButton(t('detail.report'));
  await pressControl('radio', t('report.reason.no_outlet'));
  await pasteText(t('report.comment'), 'a'.repeat(201));
  inspectScreen('Report');
  await pressButton(t('common.back'));
  inspectScreen('Discard dialog');
  await pressButton(t('report.discard'));
  await pressButton(t('common.back'));
}

async function visitLists({ device, t, inspectScreen }) {
  const pressStar = () =>
    pressControl('checkbox', t('spot.favouriteNamed', { name: 'Gated' }));
  await openTab(t('tabs.Nearby'));
  await pressStar();
  inspectScreen('Nearby');
  await openTab(t('tabs.Favourites'));
  device.backend.spots[0].status = 'hidden';
  await resumeApp(device, '2027-01-16T12:00');
  await setConnection(device, false);
  inspectScreen('Favourites, offline and no longer listed');
  await setConnection(device, true);
  await pressStar();
  inspectScreen('Favourites, empty under a toast');
}

async function visitSettings({ device, t, inspectScreen }) {
  await openTab(t('tabs.Settings'));
  await pressButton(t('download.save'));
  inspectScreen('Settings');
  setResponse(device, { response: SERVER_ERROR });
  await pressButton(t('download.update'));
  inspectScreen('Settings after a failed download');
  setResponse(device, { delayMs: 5000 });
  await pressButton(t('common.retry'));
  inspectScreen('Settings during a download');
  for (const titleKey of ['notice.title', 'sources.title']) {
    await pressButton(t(titleKey));
    inspectScreen(t(titleKey));
    await pressButton(t('common.back'));
  }
  await pressButton(t('settings.clear'));
  inspectScreen('Clear dialog');
}

/** Launches the app and calls `inspectScreen(screenName)` on each screen, dialog and main state. */
export async function visitEveryScreen(language, inspectScreen) {
  const device = await launchOnNewDevice({
    spots,
    places: PLACES,
    permission: 'denied',
    language,
  });
  const context = { device, t: createI18n(language).t, inspectScreen };
  await visitMap(context);
  await visitAreaSearch(context);
  await visitDetailAndReport(context);
  await visitLists(context);
  await visitSettings(context);
}
