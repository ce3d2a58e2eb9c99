import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Box, Stroke } from '@whiteboard/ink';
import { paintBackground, type Background } from './background';
import { PAPER } from './look';
import { fillPaint } from './paints';
import { paintStrokes } from './paintStrokes';
import { makeRasterSurface } from './rasterSurface';

/** Paints a box of the page, at `scale` pixels a unit, on a clear image that the caller disposes of. */
export function renderBox(box: Box, scale: number, paint: (canvas: SkCanvas) => void): SkImage {
  const pixels = (units: number) => Math.max(1, Math.round(units * scale));
  const surface = makeRasterSurface(pixels(box.width), pixels(box.height));
  try {
    const canvas = surface.getCanvas();
    canvas.scale(scale, scale);
    canvas.translate(-box.x, -box.y);
    paint(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export interface PagePicture {
  strokes: readonly Stroke[];
  background?: Background;
  box: Box;
  /** Pixels for each page unit. */
  scale: number;
  /** Paints last, in page units. */
  decorate?: (canvas: SkCanvas) => void;
}

/** Part of a page on plain white. The caller disposes of the image. */
export function renderPage({ strokes, background, box, scale, decorate }: PagePicture): SkImage {
  return renderBox(box, scale, (canvas) => {
    canvas.drawPaint(fillPaint(PAPER.sheet));
    if (background) paintBackground(canvas, background);
    paintStrokes(canvas, strokes);
    decorate?.(canvas);
  });
}
