import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inflateBox, PAGE_BOX } from './box';
import { HISTORY_LIMIT } from './history';
import { InkPage, MAX_STROKES } from './page';
import type { PageStroke } from './stroke';
import { strokeThrough } from './testBoard';

const dot = (x: number, y = 10) => strokeThrough([[x, y]]);
const everything = (page: InkPage) =>
  page.search(inflateBox(PAGE_BOX, 1e5)).sort((a, b) => a.stroke.order - b.stroke.order);

const step = fc.record({
  op: fc.constantFrom('add', 'add', 'delete', 'move', 'undo', 'undo', 'redo', 'reload', 'abandon'),
  x: fc.integer({ min: -200, max: 200 }),
  every: fc.integer({ min: 1, max: 3 }),
});

describe('a page', () => {
  it('agrees with a list of snapshots, its index and its reported edits after any sequence of edits', () => {
    fc.assert(
      fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
        const page = new InkPage();
        const rows = new Map<number, PageStroke>();
        page.subscribe(({ edit }) => {
          for (const order of edit?.deleted ?? []) rows.delete(order);
          for (const stroke of edit?.written ?? []) rows.set(stroke.order, stroke);
        });
        const stored = () => [...rows.values()].sort((a, b) => a.order - b.order);
        let snapshots: number[][] = [[]];
        let at = 0;
        const record = (xs: number[]) => (snapshots = [...snapshots.slice(0, ++at), xs]);

        for (const { op, x, every } of steps) {
          const xs = snapshots[at]!;
          const isPicked = (_: unknown, index: number) => index % every === 0;
          const picked = everything(page).filter(isPicked);
          if (op === 'add') {
            page.add(dot(x));
            record([...xs, x]);
          } else if (op === 'delete' && picked.length > 0) {
            page.delete(picked);
            record(xs.filter((old, index) => !isPicked(old, index)));
          } else if (op === 'move' && picked.length > 0) {
            page.move(picked, x, 0);
            record(xs.map((old, index) => (isPicked(old, index) ? old + x : old)));
          } else if (op === 'undo') {
            page.undo();
            at = Math.max(0, at - 1);
          } else if (op === 'redo') {
            page.redo();
            at = Math.min(snapshots.length - 1, at + 1);
          } else if (op === 'reload') {
            page.load(stored(), (stored().at(-1)?.order ?? -1) + 1);
          } else {
            page.conceal(picked);
            page.show(picked);
          }
          expect(page.strokes().map(({ points }) => points[0])).toEqual(snapshots[at]);
          expect(everything(page).map(({ stroke }) => stroke)).toEqual(page.strokes());
          expect(stored()).toEqual(page.strokes());
          expect([page.canUndo, page.canRedo]).toEqual([at > 0, at < snapshots.length - 1]);
        }
      }),
      { seed: 7, numRuns: 80 },
    );
  });

  it('remembers the last 100 edits', () => {
    const page = new InkPage();
    for (let i = 0; i < HISTORY_LIMIT + 5; i++) page.add(dot(i));
    while (page.canUndo) page.undo();
    expect(page.strokeCount).toBe(5);
  });

  it('can undo a large erase after its index was compacted', () => {
    const page = new InkPage();
    for (let i = 0; i < 1000; i++) page.add(dot(i));
    page.delete(everything(page).slice(100));
    page.compact();
    expect(everything(page)).toHaveLength(100);
    page.undo();
    expect(everything(page)).toHaveLength(1000);
  });

  it('takes no stroke past the limit', () => {
    const page = new InkPage();
    page.load(
      Array.from({ length: MAX_STROKES - 1 }, (_, order) => ({
        ...dot(order % 1600),
        order,
        createdRevision: 1,
      })),
      MAX_STROKES,
    );
    expect([page.add(dot(1)), page.add(dot(2)), page.strokeCount]).toEqual([true, false, MAX_STROKES]);
  });
});

describe('the revision', () => {
  it.each<[string, (page: InkPage) => unknown]>([
    ['drawing', (page) => page.add(dot(5))],
    ['erasing', (page) => page.delete(everything(page).slice(0, 1))],
    ['moving', (page) => page.move(everything(page), 1, 1)],
    ['undo', (page) => page.undo()],
    ['redo', (page) => page.redo()],
    ['an edit of the problem', (page) => page.markChanged()],
  ])('goes up once, on %s after a request', (_name, change) => {
    const page = new InkPage();
    for (let i = 0; i < 6; i++) page.add(dot(i));
    for (let i = 0; i < 3; i++) page.undo();
    page.markReferenced();
    expect(page.revisionState.revision).toBe(1);
    change(page);
    change(page);
    expect(page.revisionState).toEqual({ revision: 2, referenced: false });
  });

  it('stays when undo has nothing to take back', () => {
    const page = new InkPage();
    page.markReferenced();
    page.undo();
    expect(page.revisionState).toEqual({ revision: 1, referenced: true });
  });
});
