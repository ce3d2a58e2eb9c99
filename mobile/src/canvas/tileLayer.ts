import { ClipOp, FilterMode, MipmapMode } from '@shopify/react-native-skia';
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import { boxesOverlap, inflateBox, intersectBoxes, PAGE_BOX, unionBoxes } from '@whiteboard/ink';
import type { Box, IndexedStroke } from '@whiteboard/ink';
import { byOrder, type PagePainter } from './pagePainter';
import { makeRasterSurface } from './rasterSurface';

export interface TileGrid {
  /** Pixels for each page unit. */
  scale: number;
  /** A tile's side and the graph paper's lines, in pixels. */
  side: number;
  lineWidth: number;
}

interface Cell {
  key: number;
  column: number;
  row: number;
}

interface Tile extends Cell {
  image: SkImage;
  /** What has to be painted again, and the strokes that can simply be added on top. */
  stale: Box | undefined;
  added: IndexedStroke[];
}

const MOST_COLUMNS = 1024;
const MOST_ADDED = 256;

/** Raster tiles of one page at one scale. An edit repaints only the pixels that it touched. */
export class TileLayer {
  private readonly tiles = new Map<number, Tile>();
  private readonly scratch: SkSurface;

  constructor(
    readonly grid: TileGrid,
    private readonly painter: PagePainter,
  ) {
    this.scratch = makeRasterSurface(grid.side, grid.side);
  }

  get bytes(): number {
    return (this.tiles.size + 1) * this.grid.side ** 2 * 4;
  }

  covers(box: Box): boolean {
    return this.cellsIn(box).every(({ key }) => this.tiles.has(key));
  }

  invalidate(box: Box): void {
    // A pixel more, for the smoothed edge.
    const padded = inflateBox(box, 1 / this.grid.scale);
    for (const tile of this.tilesIn(padded)) tile.stale = unionBoxes(tile.stale ?? padded, padded);
  }

  addOnTop(entry: IndexedStroke): void {
    for (const tile of this.tilesIn(entry.bounds)) {
      if (tile.added.push(entry) <= MOST_ADDED) continue;
      tile.added = [];
      tile.stale = this.boxOf(tile);
    }
  }

  /** Brings up to `limit` of the existing tiles in the box up to date. Returns how many it painted. */
  repair(box: Box, limit = Infinity): number {
    const damaged = this.tilesIn(box).filter((tile) => tile.stale || tile.added.length > 0);
    const chosen = damaged.slice(0, limit);
    for (const tile of chosen) this.paint(tile, tile);
    return chosen.length;
  }

  /** Paints one missing tile in the box, or returns false if none is missing. */
  fillOne(box: Box): boolean {
    const missing = this.cellsIn(box).find(({ key }) => !this.tiles.has(key));
    if (missing) this.paint(missing);
    return missing !== undefined;
  }

  /** Frees the tiles that are more than a tile away from the box. */
  keepNear(box: Box): void {
    const near = inflateBox(box, this.grid.side / this.grid.scale);
    for (const tile of this.tiles.values()) {
      if (boxesOverlap(this.boxOf(tile), near)) continue;
      tile.image.dispose();
      this.tiles.delete(tile.key);
    }
  }

  /** The canvas is in pixels from the page's corner, which is shown at `scale` pixels a unit. */
  draw(canvas: SkCanvas, box: Box, scale: number): void {
    const { side } = this.grid;
    const stretch = scale / this.grid.scale;
    canvas.save();
    canvas.scale(stretch, stretch);
    for (const { image, column, row } of this.tilesIn(box)) {
      if (stretch === 1) canvas.drawImage(image, column * side, row * side);
      else canvas.drawImageOptions(image, column * side, row * side, FilterMode.Linear, MipmapMode.None);
    }
    canvas.restore();
  }

  dispose(): void {
    for (const { image } of this.tiles.values()) image.dispose();
    this.tiles.clear();
    this.scratch.dispose();
  }

  private paint(cell: Cell, old?: Tile) {
    const { side, scale, lineWidth } = this.grid;
    const canvas = this.scratch.getCanvas();
    if (old) canvas.drawImage(old.image, 0, 0);
    const saved = canvas.save();
    canvas.translate(-cell.column * side, -cell.row * side);
    canvas.scale(scale, scale);
    if (old?.added.length) {
      canvas.save();
      canvas.clipRect(PAGE_BOX, ClipOp.Intersect, false);
      for (const { stroke } of old.added.sort(byOrder)) this.painter.paintStroke(canvas, stroke);
      canvas.restore();
    }
    const stale = old
      ? old.stale && intersectBoxes(this.toWholePixels(old.stale), this.boxOf(cell))
      : this.boxOf(cell);
    if (stale) {
      canvas.clipRect(stale, ClipOp.Intersect, false);
      this.painter.paintRegion(canvas, stale, scale, lineWidth);
    }
    canvas.restoreToCount(saved);
    old?.image.dispose();
    this.tiles.set(cell.key, {
      ...cell,
      image: this.scratch.makeImageSnapshot(),
      stale: undefined,
      added: [],
    });
  }

  private toWholePixels({ x, y, width, height }: Box): Box {
    const { scale } = this.grid;
    const left = Math.floor(x * scale) / scale;
    const top = Math.floor(y * scale) / scale;
    const right = Math.ceil((x + width) * scale) / scale;
    const bottom = Math.ceil((y + height) * scale) / scale;
    return { x: left, y: top, width: right - left, height: bottom - top };
  }

  private boxOf({ column, row }: Cell): Box {
    const units = this.grid.side / this.grid.scale;
    return { x: column * units, y: row * units, width: units, height: units };
  }

  private cellsIn(box: Box): Cell[] {
    const onPage = intersectBoxes(box, PAGE_BOX);
    if (!onPage) return [];
    const { x, y, width, height } = onPage;
    const units = this.grid.side / this.grid.scale;
    const cells: Cell[] = [];
    for (let row = Math.floor(y / units); row * units < y + height; row++)
      for (let column = Math.floor(x / units); column * units < x + width; column++)
        cells.push({ key: row * MOST_COLUMNS + column, column, row });
    return cells;
  }

  private tilesIn(box: Box): Tile[] {
    return this.cellsIn(box)
      .map(({ key }) => this.tiles.get(key))
      .filter((tile) => tile !== undefined);
  }
}
