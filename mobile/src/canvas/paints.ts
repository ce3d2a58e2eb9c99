import { Skia, type SkPaint } from '@shopify/react-native-skia';
import { HIGHLIGHTER_OPACITY, type Nib } from '@whiteboard/ink';

const fills = new Map<string, SkPaint>();

/** Shared: do not change or dispose of it. There are only as many as the app has colours. */
export function fillPaint(color: string, opacity = 1): SkPaint {
  const key = `${color} ${opacity}`;
  let paint = fills.get(key);
  if (!paint) {
    paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    fills.set(key, paint);
  }
  return paint;
}

export function inkPaint({ tool, color }: Nib): SkPaint {
  return fillPaint(color, tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1);
}
