import { fireEvent, screen } from '@testing-library/react-native';
import { createSpot } from '../support/fixtures';
import {
  getRequests,
  SERVER_ERROR,
  setResponse,
} from '../support/networkResponses';
import {
  advanceTime,
  launchOnNewDevice,
  pressControl,
  runAndAdvance,
} from '../support/renderApp';
import {
  getAlert,
  getAnnouncements,
  getButton,
  getHeading,
} from '../support/screenQueries';
import {
  getField,
  mockAndroidBackButton,
  pasteText,
  pressButton,
  pressDialogButton,
} from '../support/userActions';

const THANK_YOU = 'Thank you for your report';
const DISCARD_QUESTION = 'Discard this report?';
let device;
let pressAndroidBack;

beforeEach(async () => {
  pressAndroidBack = mockAndroidBackButton();
  device = await launchOnNewDevice({
    spots: [createSpot({ name: 'Komorebi' })],
  });
  await pressButton('Details');
  await pressButton('Report');
});

/** Both presses arrive before React renders again. */
function pressTwiceInOneFrame(name) {
  const button = getButton(name);
  return runAndAdvance(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('validation', () => {
  test('a reason is required', async () => {
    await pressButton('Send report');

    expect(getAlert('Choose a reason.')).toBeOnTheScreen();
    expect(device.backend.reports).toEqual([]);
  });

  test('a corrected form can be sent', async () => {
    await pressButton('Send report');
    await pressControl('radio', 'No outlet');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

    await pressButton('Send report');
    expect(device.backend.reports).toHaveLength(1);
  });

  test('200 emoji count as 200 characters and are sent', async () => {
    const comment = '🔌'.repeat(200);
    await pressControl('radio', 'No outlet');
    await pasteText('Comment', comment);
    expect(screen.getByText('200/200')).toBeOnTheScreen();

    await pressButton('Send report');
    expect(device.backend.reports).toMatchObject([{ comment }]);
  });

  test('201 characters are an error at once, and are not sent', async () => {
    await pressControl('radio', 'No outlet');
    await pasteText('Comment', 'あ'.repeat(201));
    expect(getAlert('Use at most 200 characters.')).toBeOnTheScreen();

    await pressButton('Send report');
    expect(screen.getByText('201/200')).toBeOnTheScreen();
    expect(device.backend.reports).toEqual([]);
  });

  test('control characters are stripped before sending', async () => {
    await pressControl('radio', 'No outlet');
    await pasteText('Comment', 'tap\u0000ed over\u0007');
    await pressButton('Send report');

    const [request] = getRequests(device, '/reports');
    expect(request.body.comment).toBe('taped over');
  });
});

describe('sending', () => {
  test.each([
    ['Outlet not available to customers', 'not_for_customers'],
    ['Store closed permanently', 'closed_permanently'],
    ['Hours wrong', 'hours_wrong'],
  ])('"%s" sends %s and returns to the detail', async (label, reason) => {
    await pressControl('radio', label);
    await pressButton('Send report');

    expect(device.backend.reports).toMatchObject([{ reason }]);
    expect(getHeading('Komorebi')).toBeOnTheScreen();
  });

  test('a double tap in one frame sends one report and shows only the thank-you', async () => {
    setResponse(device, { delayMs: 500 });
    await pressControl('radio', 'No outlet');
    await pressTwiceInOneFrame('Send report');
    await advanceTime(500);

    expect(device.backend.reports).toHaveLength(1);
    expect(getAnnouncements()).toEqual([THANK_YOU]);
    expect(getHeading('Komorebi')).toBeOnTheScreen();
  });

  test('the button is busy until the server answers', async () => {
    setResponse(device, { delayMs: 2000 });
    await pressControl('radio', 'No outlet');
    await pressButton('Send report');

    expect(getButton('Send report')).toBeBusy();
  });

  test('leaving while sending keeps the report, and goes back only once', async () => {
    setResponse(device, { delayMs: 2000 });
    await pressControl('radio', 'No outlet');
    await pasteText('Comment', 'Taped over');
    await pressButton('Send report');
    await pressButton('Back');
    await advanceTime(2000);

    expect(device.backend.reports).toMatchObject([{ comment: 'Taped over' }]);
    expect(getAlert(THANK_YOU)).toBeOnTheScreen();
    expect(getHeading('Komorebi')).toBeOnTheScreen();
  });

  test('the form warns of the daily limit before a second report is typed', async () => {
    await pressControl('radio', 'No outlet');
    await pressButton('Send report');
    await pressButton('Report');

    expect(getAlert(/once every 24 hours/)).toBeOnTheScreen();
  });

  test('a server error queues the report', async () => {
    setResponse(device, { response: SERVER_ERROR });
    await pressControl('radio', 'No outlet');
    await pressButton('Send report');

    expect(getAlert('Will send when online')).toBeOnTheScreen();
  });

  test('a toast says when the server no longer has the spot', async () => {
    device.backend.spots.length = 0;
    await pressControl('radio', 'No outlet');
    await pressButton('Send report');

    expect(getAlert('This spot can no longer be reported')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('without a comment, asks nothing', async () => {
    await pressControl('radio', 'No outlet');
    await pressButton('Back');

    expect(getHeading('Komorebi')).toBeOnTheScreen();
  });

  test.each([
    ['"Back"', () => pressButton('Back')],
    ["Android's back button", () => pressAndroidBack()],
  ])(
    'with a comment, %s asks first, and "Cancel" keeps it',
    async (_title, goBack) => {
      await pasteText('Comment', 'Taped over');
      await goBack();
      expect(getHeading(DISCARD_QUESTION)).toBeOnTheScreen();

      await pressDialogButton('Cancel');
      expect(getField('Comment')).toHaveDisplayValue('Taped over');
    },
  );

  test('"Discard" returns to the detail and sends nothing', async () => {
    await pasteText('Comment', 'Taped over');
    await pressButton('Back');
    await pressDialogButton('Discard');

    expect(getHeading('Komorebi')).toBeOnTheScreen();
    expect(device.backend.reports).toEqual([]);
  });
});
