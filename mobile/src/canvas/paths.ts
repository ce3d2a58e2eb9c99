import { Skia, type PathCommand, type SkPath } from '@shopify/react-native-skia';
import { strokeOutline, type StrokeShape } from '@whiteboard/ink';

/** The caller disposes of the path. */
export function outlinePath(shape: StrokeShape): SkPath {
  const path = Skia.Path.MakeFromCmds(strokeOutline(shape) as PathCommand[]);
  if (!path) throw new Error('Skia refused a stroke outline');
  return path;
}
