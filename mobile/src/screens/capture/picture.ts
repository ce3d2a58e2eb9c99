import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { pixelsOf, shrunkTo, type Crop, type Size } from './cropGeometry';

/** A temporary file of ours. It was encoded from pixels alone, so it holds no location or other EXIF data. */
export interface Picture extends Size {
  uri: string;
  format: SaveFormat;
}

/** Larger than what is kept, so that a small crop is still sharp. */
export const WORKING_SIDE = 3200;
const KEPT_SIDE = 2048;
export const JPEG_QUALITY = 0.9;

/** A JPEG would turn a transparent background black. */
export function formatFor(mimeType: string | undefined): SaveFormat {
  return /png|webp|gif|svg/.test(mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
}

export async function savePicture(context: ImageManipulatorContext, format: SaveFormat): Promise<Picture> {
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri, width, height, format };
  } finally {
    context.release();
  }
}

export async function cropPicture(picture: Picture, crop: Crop): Promise<Picture> {
  const context = ImageManipulator.manipulate(picture.uri);
  if (crop.turns > 0) context.rotate(crop.turns * 90);
  const pixels = pixelsOf(picture, crop);
  context.crop(pixels);
  if (Math.max(pixels.width, pixels.height) > KEPT_SIDE) context.resize(shrunkTo(pixels, KEPT_SIDE));
  return savePicture(context, picture.format);
}
