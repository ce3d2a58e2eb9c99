import { ImageManipulator, type SaveFormat } from 'expo-image-manipulator';
import { shrunkTo } from './cropGeometry';
import { savePicture, WORKING_SIDE, type Picture } from './picture';

/** An upright copy of a size that is safe to show. The manipulator applies the EXIF orientation as it loads. */
export async function makeWorkingCopy(uri: string, format: SaveFormat): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's width and height can be those from before the turn, or missing.
  const upright = await context.renderAsync();
  const size = shrunkTo(upright, WORKING_SIDE);
  upright.release();
  return savePicture(context.resize(size), format);
}
