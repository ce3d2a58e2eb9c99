import { Skia, type SkSurface } from '@shopify/react-native-skia';

/** A surface in main memory. Its snapshots can be drawn on any thread and outlive a lost GPU context. */
export function makeRasterSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width}×${height} surface`);
  return surface;
}
