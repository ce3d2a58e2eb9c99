import { boxContains, clamp, inflateBox, PAGE_BOX, unionBoxes, type Point } from './box';
import { strokesInLoop, strokesSwept } from './hitTest';
import { LiveStroke, type PageSample } from './liveStroke';
import type { InkPage } from './page';
import { snapToGrid, type Nib } from './stroke';
import type { IndexedStroke } from './strokeIndex';
import { PAGE_SIZE, type Box } from './types';

/** In points, so that the tools feel the same at every zoom. */
const ERASER_RADIUS = 8;
const GRAB_MARGIN = 16;
const PICK_RADIUS = 12;

export type ToolChoice = Nib | { tool: 'eraser' } | { tool: 'lasso' };
export type ToolName = ToolChoice['tool'];

export interface Selection {
  entries: readonly IndexedStroke[];
  box: Box;
}

/** What an unfinished gesture shows over the page. */
export type Preview =
  | { kind: 'stroke'; live: LiveStroke }
  | { kind: 'eraser'; at: Point; radius: number }
  | { kind: 'loop'; points: readonly Point[] }
  | { kind: 'drag'; selection: Selection; dx: number; dy: number };

/** One use of a tool. Nothing reaches the history or the revision before `finish`. */
export interface ToolGesture {
  readonly preview: Preview;
  move(sample: PageSample): void;
  finish(at: Point, wasTap: boolean): void;
  cancel(): void;
}

export interface ToolContext {
  page: InkPage;
  pointsPerUnit: number;
  selection: Selection | undefined;
  select(entries: readonly IndexedStroke[]): void;
  newId(): string;
  onErase(): void;
  onPageFull(): void;
}

export function selectionOf(entries: readonly IndexedStroke[]): Selection | undefined {
  if (entries.length === 0) return undefined;
  return { entries, box: entries.map(({ bounds }) => bounds).reduce(unionBoxes) };
}

function draw(context: ToolContext, nib: Nib, start: PageSample): ToolGesture | undefined {
  if (!boxContains(PAGE_BOX, start)) return undefined;
  if (context.page.isFull) {
    context.onPageFull();
    return undefined;
  }
  const live = new LiveStroke(context.newId(), nib);
  live.append(start);
  return {
    preview: { kind: 'stroke', live },
    move: (sample) => live.append(sample),
    finish(at) {
      live.endAt(at);
      context.page.add(live.toStroke());
    },
    cancel: () => undefined,
  };
}

function erase({ page, pointsPerUnit, onErase }: ToolContext, start: Point): ToolGesture {
  const preview = { kind: 'eraser' as const, at: start, radius: ERASER_RADIUS / pointsPerUnit };
  const taken: IndexedStroke[] = [];
  function sweepTo(point: Point) {
    const hit = strokesSwept(page, preview.at, point, preview.radius);
    preview.at = point;
    if (hit.length === 0) return;
    for (const entry of hit) taken.push(entry);
    page.conceal(hit);
    onErase();
  }
  sweepTo(start);
  return {
    preview,
    move: sweepTo,
    finish(at) {
      sweepTo(at);
      page.delete(taken);
    },
    cancel: () => page.show(taken),
  };
}

function encircle({ page, pointsPerUnit, select }: ToolContext, start: Point): ToolGesture {
  const points = [start];
  return {
    preview: { kind: 'loop', points },
    move: (point) => void points.push(point),
    finish(at, wasTap) {
      const encircled = strokesInLoop(page, [...points, at]);
      const picksByTap = wasTap && encircled.length === 0;
      select(picksByTap ? strokesSwept(page, at, at, PICK_RADIUS / pointsPerUnit) : encircled);
    },
    cancel: () => undefined,
  };
}

/** Ink cannot be dragged off the page, nor further off it than it already is. */
function shiftWithin(shift: number, start: number, size: number, pageSize: number): number {
  return snapToGrid(clamp(shift, Math.min(0, -start), Math.max(0, pageSize - start - size)));
}

function drag({ page, select }: ToolContext, selection: Selection, start: Point): ToolGesture {
  const { box, entries } = selection;
  const preview = { kind: 'drag' as const, selection, dx: 0, dy: 0 };
  function moveTo({ x, y }: Point) {
    preview.dx = shiftWithin(x - start.x, box.x, box.width, PAGE_SIZE.width);
    preview.dy = shiftWithin(y - start.y, box.y, box.height, PAGE_SIZE.height);
  }
  page.conceal(entries);
  return {
    preview,
    move: moveTo,
    finish(at) {
      moveTo(at);
      if (preview.dx === 0 && preview.dy === 0) page.show(entries);
      else select(page.move(entries, preview.dx, preview.dy));
    },
    cancel: () => page.show(entries),
  };
}

/** Undefined when the tool can do nothing from here. */
export function startTool(
  choice: ToolChoice,
  context: ToolContext,
  start: PageSample,
): ToolGesture | undefined {
  if (choice.tool === 'eraser') return erase(context, start);
  if (choice.tool !== 'lasso') return draw(context, choice, start);
  const { selection, pointsPerUnit } = context;
  return selection && boxContains(inflateBox(selection.box, GRAB_MARGIN / pointsPerUnit), start)
    ? drag(context, selection, start)
    : encircle(context, start);
}
