import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import type { Stroke } from '@whiteboard/ink';
import { PEN, spotsAlong, strokeThrough, TestBoard, type Spot } from '@whiteboard/ink/testing';
import fc from 'fast-check';
import { PageRenderer } from './pageRenderer';
import { fillPaint } from './paints';
import { makeRasterSurface } from './rasterSurface';
import { renderBox, renderPage } from './renderPage';

// Each use of a global is slow inside Jest's sandbox.
const { abs, floor, hypot, max, min } = Math;

const [WIDTH, HEIGHT] = [800, 600];
const HIGHLIGHTER = { tool: 'highlighter', color: '#FFD60A', width: 28 } as const;
const INK = [0x11, 0x18, 0x27];

function pixelsOf(image: SkImage) {
  const [width, height] = [image.width(), image.height()];
  const data = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  image.dispose();
  const at = ([x, y]: Spot) => {
    const start = (floor(y!) * width + floor(x!)) * 4;
    return [...data.subarray(start, start + 3)];
  };
  return { data, at };
}
type Pixels = ReturnType<typeof pixelsOf>;

/** The largest difference in any channel. Skia's edge smoothing varies a little with the clip. */
function difference({ data: a }: Pixels, { data: b }: Pixels) {
  let largest = 0;
  for (let i = 0; i < a.length; i++) if (a[i] !== b[i]) largest = max(largest, abs(a[i]! - b[i]!));
  return largest;
}
/** A quarter of a pixel's worth of ink. */
const UNSEEN = 64;

function show({ board, page }: TestBoard) {
  const surface = makeRasterSurface(WIDTH, HEIGHT);
  const renderer = new PageRenderer(board, page, (draw) => draw(surface.getCanvas()));
  const settled = () => {
    jest.runAllTimers();
    return pixelsOf(surface.makeImageSnapshot());
  };
  const pathsInNextFrame = () => {
    const before = renderer.counts.pathsDrawn;
    jest.advanceTimersByTime(17);
    return renderer.counts.pathsDrawn - before;
  };
  cleanups.push(() => [renderer, surface].forEach((resource) => resource.dispose()));
  return { renderer, settled, pathsInNextFrame };
}

const cleanups: (() => void)[] = [];
let rig: TestBoard;
beforeEach(() => {
  jest.useFakeTimers();
  rig = new TestBoard();
});
afterEach(() => {
  for (const cleanup of cleanups.splice(0)) cleanup();
  jest.useRealTimers();
});

describe('a stroke', () => {
  const alone = (stroke: Stroke, scale = 1) =>
    pixelsOf(renderPage({ strokes: [stroke], box: { x: 0, y: 0, width: 100, height: 100 }, scale }));

  it('is a round dot when it is a tap, however light', () => {
    const { at } = alone(strokeThrough([[50, 50, 0]], { width: 20 }), 4);
    for (let angle = 0; angle < 6.28; angle += 0.2) {
      const out = (radius: number) => at([200 + radius * Math.cos(angle), 200 + radius * Math.sin(angle)]);
      expect([out(22), out(26)]).toEqual([INK, [255, 255, 255]]);
    }
  });

  it('is wider where it was pressed harder', () => {
    const { at } = alone(
      strokeThrough(
        [
          [10, 50, 0],
          [90, 50, 1],
        ],
        { width: 10 },
      ),
    );
    expect([at([12, 55]), at([88, 55])]).toEqual([[255, 255, 255], INK]);
  });

  it('covers all that the nib swept and nothing else, through any corners and reversals', () => {
    const step = fc.tuple(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -8, max: 8 }));
    fc.assert(
      fc.property(
        fc.array(step, { minLength: 1, maxLength: 10 }),
        fc.constantFrom(1 / 16, 0.5),
        (steps, size) => {
          const spots = [[50, 50]];
          for (const [dx, dy] of steps)
            spots.push([spots.at(-1)![0]! + dx * size, spots.at(-1)![1]! + dy * size]);
          const swept = spots.slice(1).flatMap((spot, i) => spotsAlong(spots[i]!, spot, 12));
          const { at } = alone(strokeThrough(spots, { width: 12 }), 4);
          for (let x = 130.5; x < 270; x += 4) {
            for (let y = 130.5; y < 270; y += 4) {
              const gap = swept.reduce(
                (least, [a, b]) => min(least, hypot(a! * 4 - x, b! * 4 - y)),
                Infinity,
              );
              if (abs(gap - 24) > 1.5 && at([x, y])[0]! < 128 !== gap < 24) return false;
            }
          }
          return true;
        },
      ),
      { seed: 5, numRuns: 60 },
    );
  });

  it.each([PEN, HIGHLIGHTER])(
    'of the $tool reaches the nib, and shifts neither as it grows nor at pen-up',
    (nib) => {
      const { settled } = show(rig);
      const blank = settled();
      rig.board.chooseTool(nib);
      const wave = Array.from({ length: 300 }, (_, i) => [20 + i * 2.5, 250 + 60 * Math.sin(i / 9), 0.5]);
      rig.pen.hold(wave.slice(0, 100));
      const early = settled();
      expect(early.at(wave[99]!)).not.toEqual(blank.at(wave[99]!));

      for (const spot of wave.slice(100)) rig.pen.send('move', spot);
      const live = settled();
      for (const spot of wave.slice(0, 100)) expect(live.at(spot)).toEqual(early.at(spot));
      rig.pen.send('up', wave.at(-1)!);
      expect(difference(settled(), live)).toBeLessThanOrEqual(UNSEEN);
    },
  );
});

it('shows a highlighter at one opacity where it crosses itself, above a photo and below the pen', () => {
  const { renderer, settled } = show(rig);
  const box = { x: 40, y: 40, width: 100, height: 100 };
  const image = renderBox(box, 1, (canvas) => canvas.drawPaint(fillPaint('#0000FF')));
  renderer.setBackground({ image, box });
  rig.pen.trace([
    [180, 20],
    [180, 200],
  ]);
  rig.board.chooseTool(HIGHLIGHTER);
  const path = [
    ...spotsAlong([60, 100], [400, 100], 150),
    [300, 300],
    ...spotsAlong([300, 300], [300, 50], 150),
  ];

  rig.pen.hold(path);
  const live = settled();
  rig.pen.send('up', path.at(-1)!);
  for (const { at } of [live, settled()]) {
    expect(at([300, 100])).toEqual(at([260, 100]));
    expect(at([260, 100])[2]).toBeLessThan(200);
    expect(at([100, 100])[0]).toBeGreaterThan(60);
    expect(at([180, 100])).toEqual(INK);
  }
});

it('shows after any edits, pans and zooms what it would show if opened afresh', () => {
  const spot = fc.tuple(fc.integer({ min: 150, max: 400 }), fc.integer({ min: 150, max: 400 }));
  const action = fc.record({
    what: fc.constantFrom(
      'black',
      'red',
      'highlighter',
      'eraser',
      'drag',
      'undo',
      'undo',
      'redo',
      'zoom',
      'pan',
    ),
    spots: fc.array(spot, { minLength: 2, maxLength: 4 }),
  });
  const TOOLS = {
    black: PEN,
    red: { ...PEN, color: '#D41F1F' },
    highlighter: HIGHLIGHTER,
    eraser: { tool: 'eraser' },
  } as const;
  fc.assert(
    fc.property(fc.array(action, { minLength: 12, maxLength: 20 }), (actions) => {
      const fresh = new TestBoard();
      const { board, pen } = fresh;
      const { settled, pathsInNextFrame } = show(fresh);
      settled();
      for (const { what, spots } of actions) {
        if (what === 'undo' || what === 'redo') board[what]();
        else if (what === 'zoom') board.camera.zoomBy(spots[0]![0] / 250);
        else if (what === 'pan') board.camera.panBy(250 - spots[0]![0], 250 - spots[0]![1]);
        else {
          board.chooseTool(what === 'drag' ? { tool: 'lasso' } : TOOLS[what]);
          if (what === 'drag')
            pen.trace([
              [100, 100],
              [450, 100],
              [450, 300],
              [100, 300],
            ]);
          pen.hold(spots);
          pathsInNextFrame();
          pen.send('up', spots.at(-1)!);
        }
        pathsInNextFrame();
      }
      expect(difference(settled(), show(fresh).settled())).toBeLessThanOrEqual(UNSEEN);
      for (const cleanup of cleanups.splice(0)) cleanup();
    }),
    { seed: 9, numRuns: 3 },
  );
});

describe('with 5,000 strokes on the page', () => {
  let view: ReturnType<typeof show>;
  beforeEach(() => {
    const strokes = Array.from({ length: 5000 }, (_, order) => {
      const [x, y] = [(order % 50) * 32, floor(order / 50) * 24];
      return {
        ...strokeThrough([
          [x, y],
          [x + 20, y + 16],
        ]),
        order,
        createdRevision: 1,
      };
    });
    rig.page.load(strokes, strokes.length);
    view = show(rig);
    view.settled();
  });

  it('draws no settled stroke while writing, and only the new one at pen-up', () => {
    spotsAlong([100, 100], [200, 150]).forEach((spot, i) => {
      rig.pen.send(i === 0 ? 'down' : 'move', spot);
      expect(view.pathsInNextFrame()).toBe(0);
    });
    rig.pen.send('up', [200, 150]);
    expect(view.pathsInNextFrame()).toBe(1);
  });

  it('draws only the neighbours of an erased stroke, and only that stroke on undo', () => {
    rig.board.chooseTool({ tool: 'eraser' });
    rig.pen.trace([[106, 104]]);
    expect(rig.page.strokeCount).toBe(4999);
    expect(view.pathsInNextFrame()).toBeLessThanOrEqual(8);
    rig.board.undo();
    expect(view.pathsInNextFrame()).toBe(1);
  });

  it('draws no stroke during a pinch or a small pan', () => {
    rig.board.camera.panBy(-10, -10);
    expect(view.pathsInNextFrame()).toBe(0);
    for (const factor of [0.8, 0.8, 2, 2]) {
      rig.board.camera.zoomBy(factor);
      expect(view.pathsInNextFrame()).toBe(0);
    }
  });

  it('holds only the tiles near the view, wherever it has been at 4×', () => {
    for (let y = 0; y < 2400; y += 200) {
      rig.board.camera.setView({ x: y / 2, y, zoom: 4 });
      jest.runAllTimers();
    }
    expect(view.renderer.counts.tileBytes).toBeLessThan(16e6);
  });
});
