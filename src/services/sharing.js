import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const IMAGE_SIZE_PX = { width: 1080, height: 1350 };

function getImageDirectory() {
  return new Directory(Paths.cache, 'share-cards');
}

/** The layout size in points at which one pixel of the view is one pixel of the image. */
function getCardSize() {
  const pixelRatio = PixelRatio.get();
  return { width: IMAGE_SIZE_PX.width / pixelRatio, height: IMAGE_SIZE_PX.height / pixelRatio };
}

/** view-shot takes pixels and returns a URI on Android, and takes points and returns a path on iOS. */
async function captureImage(viewRef) {
  if (Platform.OS === 'android') {
    return new File(await captureRef(viewRef, { format: 'png', ...IMAGE_SIZE_PX }));
  }
  return new File(`file://${await captureRef(viewRef, { format: 'png', ...getCardSize() })}`);
}

/**
 * Resolves when the share sheet closes, also when it is cancelled. The file is kept, because the
 * receiving app can read it later. `fileName` includes the extension.
 */
async function shareView(viewRef, { fileName, dialogTitle }) {
  const directory = getImageDirectory();
  directory.create({ idempotent: true });
  const sharedImage = new File(directory, fileName);
  const capturedImage = await captureImage(viewRef);
  await capturedImage.move(sharedImage, { overwrite: true });
  await shareAsync(sharedImage.uri, { dialogTitle, mimeType: 'image/png', UTI: 'public.png' });
}

async function clearImages() {
  const directory = getImageDirectory();
  if (directory.exists) directory.delete();
}

export function createSharingService() {
  return { getCardSize, shareView, clearImages };
}
