import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { discardTemporary } from '../../storage/temporaryFiles';
import { formatFor, type Picture } from './picture';
import { makeWorkingCopy } from './pictureFiles';

export type PictureSource = 'camera' | 'image';
export type PictureFault = 'denied' | 'noCamera' | 'unreadable';

const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: false };

/** Gives neither a picture nor a fault when the student cancels. The system's library picker needs no permission. */
export async function pickPicture(
  source: PictureSource,
): Promise<{ picture?: Picture; fault?: PictureFault }> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { fault: 'denied' };
    const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(OPTIONS);
    const asset = assets?.[0];
    if (!asset) return {};
    return await makeWorkingCopy(asset.uri, formatFor(asset.mimeType))
      .then(
        (picture) => ({ picture }),
        () => ({ fault: 'unreadable' as const }),
      )
      // The picker's copy still holds the photo's location.
      .finally(() => discardTemporary(asset.uri));
  } catch {
    return { fault: source === 'camera' ? 'noCamera' : 'unreadable' };
  }
}
