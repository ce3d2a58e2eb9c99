import type { SkCanvas } from '@shopify/react-native-skia';
import { PAGE_BOX, type Box, type PageChange } from '@whiteboard/ink';
import { PAPER } from './look';
import type { PagePainter } from './pagePainter';
import { fillPaint } from './paints';
import { TileLayer, type TileGrid } from './tileLayer';

/** The whole page in 4 MB. It stands in wherever a pan or pinch outruns the sharp tiles. */
const OVERVIEW: TileGrid = { scale: 0.5, side: 200, lineWidth: 1 };
/** Past this many strokes in one edit, repainting their area is cheaper than looking at each. */
const MOST_ADDED_ON_TOP = 400;

/** A page's settled ink: tiles at the view's scale, those of the scale before, and an overview. */
export class TileCache {
  private readonly overview: TileLayer;
  private sharp: TileLayer | undefined;
  private previous: TileLayer | undefined;

  constructor(private readonly painter: PagePainter) {
    this.overview = new TileLayer(OVERVIEW, painter);
  }

  get bytes(): number {
    return this.overview.bytes + (this.sharp?.bytes ?? 0) + (this.previous?.bytes ?? 0);
  }

  get scale(): number | undefined {
    return this.sharp?.grid.scale;
  }

  /** Starts tiles at a new scale. The old ones are stretched until these cover the view. */
  rescale(scale: number, pixelRatio: number): void {
    this.dropPrevious();
    this.previous = this.sharp;
    const side = pixelRatio > 1.5 ? 384 : 256;
    this.sharp = new TileLayer(
      { scale, side, lineWidth: Math.max(1, Math.floor(pixelRatio * 0.75)) },
      this.painter,
    );
  }

  invalidate(box: Box): void {
    this.dropPrevious();
    this.overview.invalidate(box);
    this.sharp?.invalidate(box);
  }

  apply({ appeared, vanished }: PageChange): void {
    for (const { bounds } of vanished) this.invalidate(bounds);
    for (const entry of appeared) {
      if (appeared.length > MOST_ADDED_ON_TOP || !this.painter.canGoOnTop(entry)) {
        this.invalidate(entry.bounds);
      } else {
        this.dropPrevious();
        this.overview.addOnTop(entry);
        this.sharp?.addOnTop(entry);
      }
    }
  }

  /** Repairs the tiles in view, and adds missing ones for about `budgetMs`. True when none is missing. */
  update(visible: Box, budgetMs: number): boolean {
    const { sharp } = this;
    if (!sharp) return false;
    sharp.keepNear(visible);
    sharp.repair(visible);
    const deadline = performance.now() + budgetMs;
    while (sharp.fillOne(visible) && performance.now() < deadline);
    const complete = sharp.covers(visible);
    if (complete) this.dropPrevious();
    return complete;
  }

  /** Paints one tile of the overview. False once it is up to date. */
  improveOverview(): boolean {
    return this.overview.fillOne(PAGE_BOX) || this.overview.repair(PAGE_BOX, 1) > 0;
  }

  /** The canvas is in pixels from the page's corner. */
  draw(canvas: SkCanvas, visible: Box, scale: number): void {
    const layers = [this.overview, this.previous, this.sharp].filter((layer) => layer !== undefined);
    const lowestNeeded = layers.map((layer) => layer.covers(visible)).lastIndexOf(true);
    if (lowestNeeded < 0) {
      const sheet = { ...PAGE_BOX, width: PAGE_BOX.width * scale, height: PAGE_BOX.height * scale };
      canvas.drawRect(sheet, fillPaint(PAPER.sheet));
    }
    for (const layer of layers.slice(Math.max(0, lowestNeeded))) layer.draw(canvas, visible, scale);
  }

  dispose(): void {
    this.dropPrevious();
    this.overview.dispose();
    this.sharp?.dispose();
  }

  private dropPrevious() {
    this.previous?.dispose();
    this.previous = undefined;
  }
}
