import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { PAGE_BOX, type Board, type BoardEvent, type InkPage, type PageChange } from '@whiteboard/ink';
import type { Background } from './background';
import { LiveInk } from './liveInk';
import { PAPER } from './look';
import { PagePainter } from './pagePainter';
import { TileCache } from './tileCache';
import { ToolPreview } from './toolPreview';

/** How long a frame may spend on new tiles. It always paints at least one. */
const TILE_BUDGET_MS = { inGesture: 4, atRest: 24 };
/** Stretched tiles are redrawn once the zoom has held still for this long. */
const ZOOM_REST_MS = { inGesture: 400, atRest: 120 };
const OVERVIEW_REST_MS = 700;

export type OverlayPainter = (canvas: SkCanvas, pointsPerUnit: number) => void;

/** Shows one frame: it calls `draw` with a canvas in device pixels. */
export type Presenter = (draw: (canvas: SkCanvas) => void) => void;

/** Draws the board's page whenever it changes, with no React render in between. */
export class PageRenderer {
  private readonly painter: PagePainter;
  private readonly tiles: TileCache;
  private readonly tools: ToolPreview;
  private readonly desk = Skia.Color(PAPER.desk);
  private readonly unsubscribe: (() => void)[];
  private overlay: OverlayPainter | undefined;
  private changes: PageChange[] = [];
  private frame: number | undefined;
  private restTimer: ReturnType<typeof setTimeout> | undefined;
  private zoom = { scale: 0, since: 0 };

  constructor(
    private readonly board: Board,
    private readonly page: InkPage,
    private readonly present: Presenter,
  ) {
    this.painter = new PagePainter(page);
    this.tiles = new TileCache(this.painter);
    this.tools = new ToolPreview(this.painter);
    this.unsubscribe = [
      board.subscribe((event) => this.onBoardEvent(event)),
      page.subscribe((change) => {
        this.changes.push(change);
        this.redraw();
      }),
    ];
    this.redraw();
  }

  get counts(): { pathsDrawn: number; tileBytes: number } {
    return { pathsDrawn: this.painter.pathsDrawn, tileBytes: this.tiles.bytes };
  }

  setBackground(background: Background | undefined): void {
    const changed = background ?? this.painter.background;
    this.painter.background = background;
    if (changed) this.tiles.invalidate(changed.box);
    this.redraw();
  }

  setOverlay(overlay: OverlayPainter | undefined): void {
    this.overlay = overlay;
    this.redraw();
  }

  redraw(): void {
    this.frame ??= requestAnimationFrame(() => {
      this.frame = undefined;
      if (this.board.page === this.page) this.present((canvas) => this.draw(canvas));
    });
  }

  dispose(): void {
    for (const stop of this.unsubscribe) stop();
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    clearTimeout(this.restTimer);
    this.tools.dispose();
    this.tiles.dispose();
    this.painter.dispose();
  }

  private onBoardEvent(event: BoardEvent) {
    if (event === 'gestureEnd') this.zoom.since = -Infinity;
    this.redraw();
  }

  private draw(canvas: SkCanvas) {
    const { transform, viewport, visibleBox } = this.board.camera;
    const { pixelRatio } = viewport;
    const scale = transform.scale * pixelRatio;
    this.followLiveStroke();
    this.updateTiles(scale);

    canvas.clear(this.desk);
    const saved = canvas.save();
    canvas.translate(Math.round(transform.offsetX * pixelRatio), Math.round(transform.offsetY * pixelRatio));
    this.tiles.draw(canvas, visibleBox, scale);
    canvas.scale(scale, scale);
    if (this.painter.liveInk) {
      canvas.save();
      canvas.clipRect(PAGE_BOX, ClipOp.Intersect, false);
      this.painter.liveInk.paintOverTiles(canvas);
      canvas.restore();
    }
    this.tools.paint(canvas, this.board);
    this.overlay?.(canvas, transform.scale);
    canvas.restoreToCount(saved);
  }

  private followLiveStroke() {
    const { painter, tiles } = this;
    const { preview } = this.board;
    const live = preview?.kind === 'stroke' ? preview.live : undefined;
    if (painter.liveInk?.live !== live) {
      if (painter.liveInk?.tiledBounds) tiles.invalidate(painter.liveInk.tiledBounds);
      painter.liveInk?.dispose();
      painter.liveInk = live && new LiveInk(live);
    }
    painter.liveInk?.catchUp((box) => tiles.invalidate(box));
  }

  private updateTiles(scale: number) {
    const { board, tiles } = this;
    const pace = board.isIdle ? 'atRest' : 'inGesture';
    const edited = this.changes.length > 0 || board.preview !== undefined;
    for (const change of this.changes.splice(0)) tiles.apply(change);

    if (scale !== this.zoom.scale) this.zoom = { scale, since: performance.now() };
    if (scale !== tiles.scale) {
      const wait = this.zoom.since + ZOOM_REST_MS[pace] - performance.now();
      if (wait > 0 && !edited && tiles.scale !== undefined) return this.after(wait, () => this.redraw());
      tiles.rescale(scale, board.camera.viewport.pixelRatio);
    }
    if (!tiles.update(board.camera.visibleBox, TILE_BUDGET_MS[pace])) this.redraw();
    else if (board.isIdle) this.after(OVERVIEW_REST_MS, () => this.improveOverview());
  }

  private improveOverview() {
    if (this.board.isIdle && this.tiles.improveOverview()) this.after(0, () => this.improveOverview());
  }

  private after(delayMs: number, work: () => void) {
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(work, delayMs);
  }
}
