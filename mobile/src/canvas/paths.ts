import { Skia, type PathCommand, type SkPath } from '@shopify/react-native-skia';
import { strokeOutline, type StrokeShape } from '@whiteboard/ink';

/** The caller disposes of the path. */
export function outlinePath(shape: StrokeShape): SkPath {
  const path = Skia.Path.MakeFromCmds(strokeOutline(shape) as PathCommand[]);
  if (!path) throw new Error('Skia refused a stroke outline');
  return path;
}

/** About 25 MB of paths: some 9,000 strokes of handwriting. */
const CACHED_NUMBERS = 1_200_000;

/** The outlines of settled strokes. When it is full, the oldest go first. */
export class PathCache {
  private readonly paths = new Map<StrokeShape, SkPath>();
  private numbers = 0;

  pathOf(stroke: StrokeShape): SkPath {
    let path = this.paths.get(stroke);
    if (!path) {
      if (this.numbers > CACHED_NUMBERS) this.shrinkTo(CACHED_NUMBERS * 0.75);
      path = outlinePath(stroke);
      this.paths.set(stroke, path);
      this.numbers += stroke.points.length;
    }
    return path;
  }

  dispose(): void {
    this.shrinkTo(0);
  }

  private shrinkTo(numbers: number) {
    for (const [stroke, path] of this.paths) {
      if (this.numbers <= numbers) return;
      path.dispose();
      this.paths.delete(stroke);
      this.numbers -= stroke.points.length;
    }
  }
}
