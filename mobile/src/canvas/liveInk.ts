import type { SkCanvas, SkPath } from '@shopify/react-native-skia';
import { boxesOverlap, HIGHLIGHTER_OPACITY, strokeBounds, unionBoxes } from '@whiteboard/ink';
import type { Box, LiveStroke } from '@whiteboard/ink';
import { fillPaint } from './paints';
import { outlinePath } from './paths';

const PIECE_SAMPLES = 128;

interface Piece {
  path: SkPath;
  bounds: Box;
}

/**
 * The stroke under the nib, cut into pieces so that a frame costs the same however long it grows.
 * Full pieces go into the tiles. So does a highlighter's tip, which must lie below the pen;
 * a pen's tip is drawn over them.
 */
export class LiveInk {
  /** Around everything that went into the tiles. */
  tiledBounds: Box | undefined;
  private readonly pieces: Piece[] = [];
  private tip: Piece | undefined;
  private tipStart = 0;
  private seen = 0;

  constructor(readonly live: LiveStroke) {}

  get isHighlighter(): boolean {
    return this.live.nib.tool === 'highlighter';
  }

  /** Takes in new samples, and reports where tiles have to be repainted. */
  catchUp(invalidate: (box: Box) => void): void {
    const { live } = this;
    if (this.seen === live.sampleCount) return;
    const tile = (box: Box) => {
      this.tiledBounds = unionBoxes(this.tiledBounds ?? box, box);
      invalidate(box);
    };
    if (this.isHighlighter) tile(strokeBounds(live.part(Math.max(0, this.seen - 1))));
    for (; live.sampleCount - this.tipStart > PIECE_SAMPLES; this.tipStart += PIECE_SAMPLES - 1) {
      const piece = this.cut(this.tipStart + PIECE_SAMPLES);
      this.pieces.push(piece);
      if (!this.isHighlighter) tile(piece.bounds);
    }
    this.tip?.path.dispose();
    this.tip = this.cut(live.sampleCount);
    this.seen = live.sampleCount;
  }

  paintInTile(canvas: SkCanvas, region: Box): void {
    const { color } = this.live.nib;
    const pieces = this.isHighlighter && this.tip ? [...this.pieces, this.tip] : this.pieces;
    // One layer for all the pieces gives one opacity where they cross.
    if (this.isHighlighter) canvas.saveLayer(fillPaint(color, HIGHLIGHTER_OPACITY));
    for (const { path, bounds } of pieces)
      if (boxesOverlap(bounds, region)) canvas.drawPath(path, fillPaint(color));
    if (this.isHighlighter) canvas.restore();
  }

  paintOverTiles(canvas: SkCanvas): void {
    if (this.tip && !this.isHighlighter) canvas.drawPath(this.tip.path, fillPaint(this.live.nib.color));
  }

  dispose(): void {
    for (const { path } of this.pieces) path.dispose();
    this.tip?.path.dispose();
  }

  private cut(end: number): Piece {
    const shape = this.live.part(this.tipStart, end);
    return { path: outlinePath(shape), bounds: strokeBounds(shape) };
  }
}
