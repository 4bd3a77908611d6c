import { Linking } from 'react-native';
import { createLinksService } from '../../src/services/linksService';
import { setPlatform } from './support/nativeState';

const GEO_URL = 'geo:35.658,139.701';

afterEach(() => jest.restoreAllMocks());

test.each(['android', 'ios'])('reports the maps platform on %s', platform => {
  setPlatform(platform);
  expect(createLinksService().mapsPlatform).toBe(platform);
});

test('opens a URL for which canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await createLinksService().openUrl(GEO_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(GEO_URL);
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(createLinksService().openUrl(GEO_URL)).rejects.toThrow(
    'No Activity found',
  );
});
