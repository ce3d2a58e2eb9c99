import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import type { Presenter } from './pageRenderer';

type Surface = NonNullable<ReturnType<typeof CanvasKit.MakeSWCanvasSurface>>;

/** Skia smooths edges itself, and the page is opaque. */
const WEBGL = { alpha: 0, antialias: 0, depth: 0, stencil: 8 };
/** Room for the tiles in view. Skia's default is 256 MB. */
const TEXTURE_CACHE_BYTES = 64 * 1024 * 1024;

export interface BrowserScreen {
  present: Presenter;
  dispose(): void;
}

/**
 * Skia on a canvas element: on WebGL where there is any, else in software. The library's own view polls on
 * every frame, shows a picture one frame late, and makes a new GPU context on each resize.
 */
export function openScreen(element: HTMLCanvasElement): BrowserScreen {
  const handle = CanvasKit.GetWebGLContext(element, WEBGL);
  const gpu = handle ? CanvasKit.MakeWebGLContext(handle) : null;
  gpu?.setResourceCacheLimitBytes(TEXTURE_CACHE_BYTES);
  let surface: Surface | null = null;

  return {
    present(draw) {
      const { width, height } = element;
      if (surface?.width() !== width || surface.height() !== height) {
        surface?.dispose();
        surface = gpu
          ? CanvasKit.MakeOnScreenGLSurface(gpu, width, height, CanvasKit.ColorSpace.SRGB)
          : CanvasKit.MakeSWCanvasSurface(element);
      }
      if (!surface) return;
      draw(new JsiSkCanvas(CanvasKit, surface.getCanvas()));
      surface.flush();
    },
    dispose() {
      surface?.dispose();
      if (!gpu) return;
      gpu.releaseResourcesAndAbandonContext();
      gpu.delete();
      CanvasKit.deleteContext(handle);
      // A browser allows only a few contexts, and frees them late unless told.
      element.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
    },
  };
}
