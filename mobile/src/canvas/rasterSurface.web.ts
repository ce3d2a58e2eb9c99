import type { SkSurface } from '@shopify/react-native-skia';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/** `Skia.Surface.Make` is unpremultiplied in a browser, which sends every draw down Skia's slowest path. */
export function makeRasterSurface(width: number, height: number): SkSurface {
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
  const direct = CanvasKit.MakeRasterDirectSurface(
    {
      width,
      height,
      colorType: CanvasKit.ColorType.RGBA_8888,
      alphaType: CanvasKit.AlphaType.Premul,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    },
    pixels,
    width * 4,
  );
  if (!direct) throw new Error(`No memory for a ${width}×${height} surface`);
  direct.getCanvas().clear(CanvasKit.TRANSPARENT);
  const surface = new JsiSkSurface(CanvasKit, direct);
  surface.dispose = () => {
    direct.delete();
    CanvasKit.Free(pixels);
  };
  return surface;
}
