import type { SaveFormat } from 'expo-image-manipulator';
import { shrunkTo } from './cropGeometry';
import { JPEG_QUALITY, WORKING_SIDE, type Picture } from './picture';

/** The manipulator would first copy the whole photo to a canvas, which at 48 megapixels Safari refuses. */
export async function makeWorkingCopy(uri: string, format: SaveFormat): Promise<Picture> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const size = shrunkTo({ width: image.naturalWidth, height: image.naturalHeight }, WORKING_SIDE);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { ...size, uri: URL.createObjectURL(blob), format };
}
