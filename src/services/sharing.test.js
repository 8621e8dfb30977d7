import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { files, resetFileSystemMock } from '../../dev/testing/expoFileSystemMock.js';
import { PLATFORMS, setPlatform } from '../../dev/testing/setPlatform.js';
import { createSharingService } from './sharing.js';

jest.mock('expo-file-system', () => require('../../dev/testing/expoFileSystemMock.js'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE_URI = 'file:///cache/share-cards/run.png';
const SCREENS = [
  ...[2, 3].map((pixelRatio) => ['ios', pixelRatio]),
  ...[1, 1.33125, 1.5, 1.75, 2.625, 2.75, 2.8125, 3.5, 4].map((ratio) => ['android', ratio]),
];

const sharing = createSharingService();
const viewRef = { current: {} };
let sharedImages;

/** As RNViewShot.mm, which rounds up to whole pixels, and RNViewShotModule.java, which truncates. */
async function captureLikeNativeModule(_viewRef, { format, width, height }) {
  const isIos = Platform.OS === 'ios';
  const convertToPixels = (size) => (isIos ? Math.ceil(size * PixelRatio.get()) : Math.trunc(size));
  const image = { format, width: convertToPixels(width), height: convertToPixels(height) };
  files.set('file:///tmp/capture', image);
  return isIos ? '/tmp/capture' : 'file:///tmp/capture';
}

function shareCard() {
  return sharing.shareView(viewRef, { fileName: 'run.png', dialogTitle: 'Share your run' });
}

beforeEach(() => {
  resetFileSystemMock();
  sharedImages = [];
  captureRef.mockReset().mockImplementation(captureLikeNativeModule);
  shareAsync.mockReset().mockImplementation(async (uri) => sharedImages.push(files.get(uri)));
});
afterEach(() => jest.restoreAllMocks());

describe.each(SCREENS)('on %s at pixel ratio %d', (platform, pixelRatio) => {
  beforeEach(() => {
    setPlatform(platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  });

  test('the shared image is a PNG of 1080 by 1350 pixels', async () => {
    await shareCard();
    expect(sharedImages).toEqual([{ format: 'png', width: 1080, height: 1350 }]);
  });

  test('the card is laid out at the resolution of the image', () => {
    const { width, height } = sharing.getCardSize();
    expect(width * pixelRatio).toBeCloseTo(1080);
    expect(height * pixelRatio).toBeCloseTo(1350);
  });
});

describe.each(PLATFORMS)('sharing on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('opens the share sheet with the named file and its type', async () => {
    await shareCard();
    expect(shareAsync).toHaveBeenCalledWith(IMAGE_URI, {
      dialogTitle: 'Share your run',
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  test('keeps one file when a run is shared twice', async () => {
    await shareCard();
    await shareCard();
    expect([...files.keys()]).toEqual([IMAGE_URI]);
  });

  test('rejects without opening the share sheet when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('The view cannot be captured'));
    await expect(shareCard()).rejects.toThrow('The view cannot be captured');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('clearImages deletes every image', async () => {
    await shareCard();
    await sharing.clearImages();
    expect(files.size).toBe(0);
  });

  test('clearImages resolves when nothing was shared', async () => {
    await expect(sharing.clearImages()).resolves.toBeUndefined();
  });
});
