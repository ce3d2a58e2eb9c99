import { FilterMode, MipmapMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { backgroundBox, type Box } from '@whiteboard/ink';
import { files } from '../storage/files';

/** A problem's image and where it lies on the page. */
export interface Background {
  image: SkImage;
  box: Box;
}

/** Rejects when the file is missing or is no picture. The caller disposes of the image. */
export async function loadBackground(path: string): Promise<Background> {
  const data = Skia.Data.fromBytes(await files.read(path));
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error('The problem image could not be decoded');
  return { image, box: backgroundBox(image.width(), image.height()) };
}

export function paintBackground(canvas: SkCanvas, { image, box }: Background): void {
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, whole, box, FilterMode.Linear, MipmapMode.Nearest);
}
