import { screen } from '@testing-library/react-native';
import { createSpot } from '../support/fixtures';
import { launchApp, restartApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

test('check 11: offline map', async () => {
  const device = createTestDevice({ spots: [createSpot()] });
  await launchApp(device);
  device.network.isConnected = false;
  await restartApp(device);

  expect(screen.getByText('Offline – data from 14 Jan')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: /^Nearest open spot, 喫茶こもれび 渋谷店/,
    }),
  ).toBeOnTheScreen();
});
