import type { Point } from './box';
import type { Camera, PageView } from './camera';

/** One finger must travel this far before the page follows, so that a resting hand moves nothing. */
const PAN_SLOP = 10;
/** A pan that has lasted this long and gone this far is no palm settling. */
const DELIBERATE = { ms: 600, points: 150 };

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const midpoint = (a: Point, b: Point) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** Pans with one pointer and pinches with two. */
export class Navigation {
  private readonly pointers = new Map<number, Point>();
  private readonly startView: PageView;
  /** Each move is measured from here, so that fingers reported one at a time add up to no drift. */
  private anchor: { view: PageView; points: Point[] };
  private following = false;
  private reach = 0;

  constructor(
    private readonly camera: Camera,
    private readonly startTime: number,
  ) {
    this.startView = camera.view;
    this.anchor = { view: camera.view, points: [] };
  }

  get isOver(): boolean {
    return this.pointers.size === 0;
  }

  get hasMoved(): boolean {
    return this.following;
  }

  has(id: number): boolean {
    return this.pointers.has(id);
  }

  add(id: number, point: Point): void {
    this.pointers.set(id, point);
    this.dropAnchor();
  }

  remove(id: number): void {
    this.pointers.delete(id);
    this.dropAnchor();
  }

  move(id: number, point: Point): void {
    this.pointers.set(id, point);
    const [a, b] = [...this.pointers.values()] as [Point, Point?];
    const [startA, startB] = this.anchor.points as [Point, Point?];
    const reach = Math.max(distance(a, startA), b && startB ? distance(b, startB) : 0);
    this.reach = Math.max(this.reach, reach);
    this.following ||= reach > PAN_SLOP;
    if (!this.following) return;
    if (!b || !startB) return this.camera.pinch(startA, a, 1, this.anchor.view);
    const factor = distance(a, b) / Math.max(1, distance(startA, startB));
    this.camera.pinch(midpoint(startA, startB), midpoint(a, b), factor, this.anchor.view);
  }

  /** The touches turned out to be a palm: puts the page back, unless it was plainly moved on purpose. */
  disown(time: number): void {
    const deliberate = time - this.startTime > DELIBERATE.ms && this.reach > DELIBERATE.points;
    if (this.following && !deliberate) this.camera.setView(this.startView);
  }

  private dropAnchor() {
    this.anchor = { view: this.camera.view, points: [...this.pointers.values()] };
  }
}
