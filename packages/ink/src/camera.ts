import { clamp, type Point } from './box';
import { PAGE_SIZE, type Box } from './types';

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 4;
const REVEAL_MARGIN = 24;

/** The page point at the top left of the view, and the zoom. This is what a page remembers. */
export interface PageView extends Point {
  zoom: number;
}

export const HOME_VIEW: PageView = { x: 0, y: 0, zoom: 1 };

export interface Viewport {
  /** In points. */
  width: number;
  height: number;
  pixelRatio: number;
}

/** A page point is shown at `point * scale + offset`, in points. */
export interface PageTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** A page narrower than the view is centred; a wider one stops at its edges. */
function keepOnPage(start: number, visible: number, size: number): number {
  return visible >= size ? (size - visible) / 2 : clamp(start, 0, size - visible);
}

/** How far to move a span so that it lies between `low` and `high`, its start first. */
function shiftInto(start: number, size: number, low: number, high: number): number {
  return Math.max(low - start, Math.min(0, high - start - size));
}

export class Camera {
  view = HOME_VIEW;
  viewport: Viewport = { width: PAGE_SIZE.width / 2, height: PAGE_SIZE.height / 2, pixelRatio: 1 };
  transform: PageTransform = { scale: 1, offsetX: 0, offsetY: 0 };
  private bottomInset = 0;

  constructor(private readonly onMove: () => void = () => undefined) {}

  /** Points per unit at 1×: less than one on a narrow screen, so that at 0.5× the whole width fits. */
  private get baseScale(): number {
    return Math.min(1, this.viewport.width / (PAGE_SIZE.width * MIN_ZOOM));
  }

  get visibleBox(): Box {
    const { scale } = this.transform;
    const { width, height } = this.viewport;
    return { ...this.toPage({ x: 0, y: 0 }), width: width / scale, height: height / scale };
  }

  toPage({ x, y }: Point): Point {
    const { scale, offsetX, offsetY } = this.transform;
    return { x: (x - offsetX) / scale, y: (y - offsetY) / scale };
  }

  resize(viewport: Viewport): void {
    if (viewport.width <= 0 || viewport.height <= 0) return;
    this.viewport = viewport;
    this.setView(this.view);
  }

  /** Lets the foot of the page scroll clear of a sheet that covers this many points of the view. */
  setBottomInset(points: number): void {
    this.bottomInset = points;
    this.setView(this.view);
  }

  setView(view: PageView): void {
    const { width, height, pixelRatio } = this.viewport;
    const zoom = clamp(view.zoom, MIN_ZOOM, MAX_ZOOM);
    const scale = zoom * this.baseScale;
    const x = keepOnPage(view.x, width / scale, PAGE_SIZE.width);
    const y = clamp(view.y, 0, Math.max(0, PAGE_SIZE.height - (height - this.bottomInset) / scale));
    // Whole-pixel offsets let cached tiles be shown without resampling.
    const toOffset = (units: number) => 0 - Math.round(units * scale * pixelRatio) / pixelRatio;
    this.view = { x, y, zoom };
    this.transform = { scale, offsetX: toOffset(x), offsetY: toOffset(y) };
    this.onMove();
  }

  /** Zooms `start` by `factor`, and carries the page point under `from` to `to`. Both are in points. */
  pinch(from: Point, to: Point, factor: number, start = this.view): void {
    const { x, y } = start;
    const before = start.zoom * this.baseScale;
    const zoom = clamp(start.zoom * factor, MIN_ZOOM, MAX_ZOOM);
    const after = zoom * this.baseScale;
    this.setView({ x: x + from.x / before - to.x / after, y: y + from.y / before - to.y / after, zoom });
  }

  zoomBy(factor: number): void {
    const centre = { x: this.viewport.width / 2, y: this.viewport.height / 2 };
    this.pinch(centre, centre, factor);
  }

  panBy(dx: number, dy: number): void {
    this.pinch({ x: 0, y: 0 }, { x: dx, y: dy }, 1);
  }

  /** Moves as little as it can to show the box above the bottom inset, zooming out if it must. */
  reveal(box: Box): void {
    const width = Math.max(1, this.viewport.width - 2 * REVEAL_MARGIN);
    const height = Math.max(1, this.viewport.height - this.bottomInset - 2 * REVEAL_MARGIN);
    const fitting = Math.min(width / box.width, height / box.height) / this.baseScale;
    const zoom = clamp(fitting, MIN_ZOOM, this.view.zoom);
    const scale = zoom * this.baseScale;
    const left = this.view.x + REVEAL_MARGIN / scale;
    const top = this.view.y + REVEAL_MARGIN / scale;
    this.setView({
      x: this.view.x - shiftInto(box.x, box.width, left, left + width / scale),
      y: this.view.y - shiftInto(box.y, box.height, top, top + height / scale),
      zoom,
    });
  }
}
