import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { PALM_GRACE_MS } from './board';
import { HOME_VIEW } from './camera';
import { MAX_STROKES } from './page';
import { PEN, spotsAlong, strokeThrough, TestBoard } from './testBoard';

let rig: TestBoard;
beforeEach(() => void (rig = new TestBoard()));

const DASH = spotsAlong([100, 100], [200, 100]);
const SLIDE = spotsAlong([500, 500], [440, 430]);
const LOOP = [
  [80, 80],
  [220, 80],
  [220, 120],
  [80, 120],
];
const firstXs = () => rig.page.strokes().map(({ points }) => points[0]);

describe('small marks', () => {
  const marks = {
    'a tap': [[150, 100]],
    'a minus sign of two samples': [
      [148, 100],
      [151, 100],
    ],
  };
  describe.each(Object.entries(marks))('%s', (_name, spots) => {
    it.each(['pen', 'touch', 'mouse'] as const)('is a stroke when made by %s', (kind) => {
      rig.pointer(kind).trace(spots);
      expect(rig.page.pointCount).toBe(spots.length);
    });

    it.each([
      ['eraser', [[150, 100]]],
      ['lasso', LOOP],
      ['lasso', [[152, 103]]],
    ] as const)('is taken by the %s along %j', (tool, path) => {
      rig.pen.trace(spots);
      rig.board.chooseTool({ tool });
      rig.pen.trace(path);
      rig.board.deleteSelection();
      expect(rig.page.strokeCount).toBe(0);
    });
  });
});

describe('quick writing', () => {
  it('gives K strokes for K pen-downs, with every sample within a fifth of a point at any zoom', () => {
    const spot = fc.tuple(
      fc.double({ min: 0, max: 790, noNaN: true }),
      fc.double({ min: 0, max: 590, noNaN: true }),
    );
    const writing = fc.array(fc.array(spot, { minLength: 1, maxLength: 300, size: 'large' }), {
      maxLength: 12,
    });
    fc.assert(
      fc.property(writing, fc.constantFrom(0.5, 1, 2.7, 4), (strokes, zoom) => {
        const { board, page, pen } = new TestBoard();
        board.camera.zoomBy(zoom);
        for (const spots of strokes) pen.trace(spots);
        expect(page.strokes().map(({ points }) => points.length / 3)).toEqual(
          strokes.map(({ length }) => length),
        );
        const { scale, offsetX, offsetY } = board.camera.transform;
        const errors = page
          .strokes()
          .flatMap(({ points }, k) =>
            strokes[k]!.map(([x, y], i) =>
              Math.hypot(points[i * 3]! * scale + offsetX - x, points[i * 3 + 1]! * scale + offsetY - y),
            ),
          );
        expect(Math.max(0, ...errors)).toBeLessThan(0.2);
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  it('stores at pen-up exactly what was shown, and reaches where the pen lifted', () => {
    rig.pen.hold([
      [10.03, 10.01, 0.31],
      [20.52, 14.77, 0.8],
    ]);
    const shown = [...rig.board.unfinishedStroke!.points];
    rig.pen.send('up', [30, 15, 0]);
    expect([...rig.page.strokes()[0]!.points]).toEqual([...shown, 30, 15, shown[5]]);
  });

  it('keeps a stroke whose pen-up was lost or cancelled', () => {
    rig.pen.hold(DASH);
    rig.pen.hold(SLIDE);
    rig.pen.send('cancel', [0, 0]);
    expect(rig.page.strokes().map(({ points }) => points.length / 3)).toEqual([DASH.length, SLIDE.length]);
  });

  it('skips a sample that is not a number', () => {
    rig.pen.trace([
      [10, 10],
      [NaN, 5],
      [20, 20],
    ]);
    expect(rig.page.pointCount).toBe(2);
  });
});

describe.each(['auto', 'pans', 'draws'] as const)('a palm, with fingers on %s', (mode) => {
  beforeEach(() => rig.board.chooseFingerMode(mode));
  const expectOnlyThePen = () => expect([firstXs(), rig.board.camera.view]).toEqual([[100], HOME_VIEW]);

  it('does nothing when it lands before the pen', () => {
    const [heel, knuckle] = [rig.pointer('touch'), rig.pointer('touch')];
    heel.hold(SLIDE);
    rig.pen.trace(DASH);
    knuckle.trace(SLIDE);
    rig.time += 5000;
    heel.send('move', [300, 300]);
    heel.send('up', [300, 300]);
    expectOnlyThePen();
  });

  it('does nothing when it lands as two touches before the pen', () => {
    rig.pointer('touch').hold([[600, 500]]);
    rig.pointer('touch').hold(SLIDE);
    rig.pen.trace(DASH);
    expectOnlyThePen();
  });

  it('does nothing when it lands during the stroke', () => {
    rig.pen.hold(DASH);
    rig.pointer('touch').trace(SLIDE);
    rig.pen.send('up', [200, 100]);
    expectOnlyThePen();
  });

  it('does nothing when it lands just after the pen', () => {
    rig.pen.trace(DASH);
    rig.time += PALM_GRACE_MS / 2;
    rig.pointer('touch').trace(SLIDE);
    expectOnlyThePen();
  });

  it('does nothing when it is wide, or the system cancels it', () => {
    rig.pointer('touch', { size: 140 }).trace(SLIDE);
    const cancelled = rig.pointer('touch');
    cancelled.hold(SLIDE);
    cancelled.send('cancel', [0, 0]);
    rig.pen.trace(DASH);
    expectOnlyThePen();
  });
});

describe('fingers', () => {
  it('pan once a stylus has been seen, and draw again when asked to', () => {
    rig.pen.trace(DASH);
    rig.time += PALM_GRACE_MS;
    rig.pointer('touch').trace(SLIDE);
    expect([rig.page.strokeCount, rig.board.camera.view]).toEqual([1, { x: 60, y: 70, zoom: 1 }]);
    rig.board.chooseFingerMode('draws');
    rig.pen.trace(DASH);
    rig.time += PALM_GRACE_MS;
    rig.pointer('touch').trace(SLIDE);
    expect(rig.page.strokeCount).toBe(3);
  });

  it('keep a long pan when the pen lands before they lift', () => {
    rig.board.chooseFingerMode('pans');
    rig.pointer('touch').hold(spotsAlong([400, 500], [400, 100], 200));
    rig.pen.trace(DASH);
    expect(rig.board.camera.view.y).toBe(400);
  });

  it.each([PEN, { tool: 'eraser' } as const])(
    'cancel only the unfinished use of the $tool when a second lands',
    (choice) => {
      const [first, second] = [rig.pointer('touch'), rig.pointer('touch')];
      first.trace(DASH);
      first.trace(SLIDE);
      rig.board.undo();
      rig.page.markReferenced();
      rig.board.chooseTool(choice);

      first.hold(DASH);
      second.hold([
        [300, 100],
        [400, 100],
      ]);
      second.send('up', [400, 100]);
      first.send('up', [200, 100]);

      expect(rig.board.camera.view.zoom).toBe(2);
      expect(rig.page.search({ x: 0, y: 0, width: 800, height: 600 })).toHaveLength(1);
      expect([rig.page.canRedo, rig.page.revisionState]).toEqual([true, { revision: 1, referenced: true }]);
    },
  );
});

describe('the eraser', () => {
  it('takes in one jump every stroke that it crosses and no other, as one undo', () => {
    for (let x = 100; x <= 600; x += 100)
      rig.pen.trace([
        [x, 100],
        [x, x === 300 ? 280 : 500],
      ]);
    rig.pen.trace([
      [20, 20],
      [780, 20],
      [780, 580],
    ]);
    rig.board.chooseTool({ tool: 'eraser' });
    rig.pen.trace([
      [50, 300],
      [550, 300],
    ]);
    expect(firstXs()).toEqual([300, 600, 20]);
    rig.board.undo();
    expect(rig.page.strokeCount).toBe(7);
  });

  it('agrees with rubbing out point by point along any sweep', () => {
    const spot = fc.tuple(fc.integer({ min: 0, max: 300 }), fc.integer({ min: 0, max: 300 }));
    const segment = fc.tuple(spot, spot);
    fc.assert(
      fc.property(segment, segment, (ink, sweep) => {
        const { board, page, pen } = new TestBoard();
        pen.trace(ink);
        board.chooseTool({ tool: 'eraser' });
        pen.trace(sweep);
        const rubbed = spotsAlong(...sweep, 300);
        const gap = Math.min(
          ...spotsAlong(...ink, 300).map(([x, y]) =>
            Math.min(...rubbed.map(([a, b]) => Math.hypot(a! - x!, b! - y!))),
          ),
        );
        fc.pre(Math.abs(gap - 10) > 0.5);
        expect(page.strokeCount).toBe(gap < 10 ? 0 : 1);
      }),
      { seed: 11, numRuns: 150 },
    );
  });

  it('leaves no undo entry when it hits nothing', () => {
    rig.board.chooseTool({ tool: 'eraser' });
    rig.pen.trace(DASH);
    expect(rig.page.canUndo).toBe(false);
  });

  it("is what a stylus's other end does", () => {
    rig.pen.trace(DASH);
    rig.pointer('pen', { intent: 'erase' }).trace(DASH);
    expect(rig.page.strokeCount).toBe(0);
  });
});

describe('the lasso', () => {
  beforeEach(() => {
    rig.pen.trace(DASH);
    rig.pen.trace(spotsAlong([200, 110], [500, 110]));
    rig.board.chooseTool({ tool: 'lasso' });
  });

  it('moves what is mostly inside its loop, even a loop drawn twice, as one undo', () => {
    rig.pen.trace([...LOOP, ...LOOP]);
    rig.pen.trace(spotsAlong([150, 100], [190, 300]));
    expect(firstXs()).toEqual([140, 200]);
    expect(rig.board.selection?.box.y).toBeCloseTo(297.2);
    rig.board.undo();
    expect([firstXs(), rig.board.selection]).toEqual([[100, 200], undefined]);
  });

  it('cannot drag ink off the page', () => {
    rig.pen.trace(LOOP);
    rig.pen.trace([
      [150, 100],
      [-900, 100],
    ]);
    expect(firstXs()[0]).toBeCloseTo(2.8, 1);
  });

  it('lets go at a tap on empty paper', () => {
    rig.pen.trace(LOOP);
    rig.pen.trace([[600, 500]]);
    expect(rig.board.selection).toBeUndefined();
  });
});

describe('an overlay', () => {
  it("may take a finger's tap, but never a stroke or a stylus's dot", () => {
    rig.board.claimTap = vi.fn(() => true);
    rig.pointer('touch').trace([[50, 60]]);
    rig.pointer('touch').trace(DASH);
    rig.pen.trace([[70, 60]]);
    expect(firstXs()).toEqual([100, 70]);
    expect(rig.board.claimTap).toHaveBeenCalledExactlyOnceWith({ x: 50, y: 60 }, 1);
  });
});

describe('a full page', () => {
  beforeEach(() => {
    const strokes = Array.from({ length: MAX_STROKES }, (_, order) => {
      const [x, y] = [(order % 100) * 16, Math.floor(order / 100) * 12];
      return {
        ...strokeThrough([
          [x, y],
          [x + 10, y + 8],
        ]),
        order,
        createdRevision: 1,
      };
    });
    rig.page.load(strokes, MAX_STROKES);
  });

  it('says so at pen-down', () => {
    const listener = vi.fn();
    rig.board.subscribe(listener);
    rig.pen.trace(DASH);
    expect(listener).toHaveBeenCalledWith('pageFull');
    expect(rig.page.canUndo).toBe(false);
  });

  it('has only the strokes near the eraser tested', () => {
    rig.board.chooseTool({ tool: 'eraser' });
    rig.pen.trace(spotsAlong([100, 100], [400, 300], 30));
    expect(rig.page.strokeCount).toBeLessThan(MAX_STROKES - 30);
    expect(rig.page.candidatesFound / 30).toBeLessThan(10);
  });
});
