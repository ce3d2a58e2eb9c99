import { PAGE_SIZE, type Box, type Stroke } from '../types';
import { numberPaths, numberWidth } from './digits';
import { FreeSpace } from './freeSpace';
import { shapeOf, writingHeight, type LineShape } from './lineShape';
import { bracketBeside, DOWN_ARROW, loopAround, ringHugging, TICK, underline, wave } from './outlines';
import { arc, boxAround, encloses, everyAlong, pathOf, placed, strokeAlong } from './paths';
import type { Path, Point } from './paths';
import { centred, spotBeside, type Side } from './spots';

/** No pen has this colour. */
export const MARK_COLOR = '#C2189B';

export type MarkKind = 'tick' | 'follows' | 'error' | 'carried' | 'note';
export type MarkShape = 'tick' | 'arrow' | 'ring' | 'bracket' | 'underline' | 'squiggle' | 'pin';

export interface WantedMark {
  kind: MarkKind;
  /** The strokes of the line that the mark is about. */
  line: readonly Stroke[];
  /** What a pin shows. */
  number: number;
}

export interface PlacedMark<Wanted extends WantedMark = WantedMark> {
  wanted: Wanted;
  shape: MarkShape;
  strokes: Stroke[];
  box: Box;
}

interface Drawing {
  shape: MarkShape;
  paths: Path[];
  width: number;
}

interface Scene {
  space: FreeSpace;
  ink: readonly Stroke[];
  /** 1 for writing of the usual size; marks grow with larger writing. */
  scale: number;
}

const USUAL_WRITING_HEIGHT = 36;
const MAX_SCALE = 2;
const PEN_WIDTH = 3;
/** The least paper left between a mark and anything else. */
const CLEARANCE = 1;
/** The mark that matters most picks its place first. */
const ORDER: MarkKind[] = ['error', 'carried', 'tick', 'follows', 'note'];

/** Draws something small beside the line, shrinking it where the page is crowded. */
function beside(
  { space, scale }: Scene,
  line: LineShape,
  side: Side,
  [width, height]: Point,
  draw: (centre: Point, scale: number) => Drawing,
): Drawing | undefined {
  for (const size of [scale, 0.7 * scale, 0.5]) {
    const margin = 3 * PEN_WIDTH * size;
    const room = { width: width * size + margin, height: height * size + margin };
    const centre = spotBeside(space, line, room, side);
    if (!centre) continue;
    space.takeBox(centred(centre, { width: width * size, height: height * size }));
    return draw(centre, size);
  }
  return undefined;
}

function drawTick(scene: Scene, line: LineShape): Drawing | undefined {
  return beside(scene, line, 'right', [30, 26], (centre, scale) => ({
    shape: 'tick',
    paths: [placed(TICK, centre, 30 * scale)],
    width: PEN_WIDTH * scale,
  }));
}

/** Quieter than a tick: the line only comes down from the one above. */
function drawArrow(scene: Scene, line: LineShape): Drawing | undefined {
  return beside(scene, line, 'right', [14, 22], (centre, scale) => ({
    shape: 'arrow',
    paths: DOWN_ARROW.map((path) => placed(path, centre, 20 * scale)),
    width: 0.55 * PEN_WIDTH * scale,
  }));
}

function drawPin(scene: Scene, line: LineShape, { number }: WantedMark): Drawing | undefined {
  const width = Math.max(32, numberWidth(number, 15) + 14);
  return beside(scene, line, 'right', [width, 32], (centre, scale) => ({
    shape: 'pin',
    paths: [
      arc(centre, (width / 2) * scale, 16 * scale, -90, -450),
      ...numberPaths(number, centre, 15 * scale),
    ],
    width: 0.75 * PEN_WIDTH * scale,
  }));
}

function drawError(scene: Scene, line: LineShape, wanted: WantedMark): Drawing | undefined {
  const { space, scale } = scene;
  const width = PEN_WIDTH * scale;
  const touching = line.inkRadius + width / 2;
  const fits = (path: Path): boolean => space.fitsPath(path, width / 2 + CLEARANCE);
  const own = new Set(wanted.line.map(({ id }) => id));
  const reach = boxAround(line.points, 60 * scale);
  const neighbours = scene.ink
    .filter(({ id, tool, points }) => {
      const y = points[1]!;
      return tool === 'pen' && !own.has(id) && y > reach.y && y < reach.y + reach.height;
    })
    .map((stroke) => pathOf(stroke)[0]!);
  const ringsOnlyTheLine = (ring: Path): boolean =>
    fits(ring) && !neighbours.some((point) => encloses(ring, point));

  const ring =
    [11, 8, 5].map((gap) => loopAround(line, touching + gap * scale)).find(ringsOnlyTheLine) ??
    [9, 6.5].map((gap) => ringHugging(line, touching + gap)).find(ringsOnlyTheLine);
  if (ring) return { shape: 'ring', paths: [ring], width };

  const brackets = (['left', 'right'] as const).flatMap((side) => {
    const tried = [1, 0.7].flatMap((share) =>
      [6, 12, 20, 32].map((gap) => bracketBeside(line, side, touching + gap, share)),
    );
    return tried.filter(fits).slice(0, 1);
  });
  if (brackets.length > 0) return { shape: 'bracket', paths: brackets, width };

  return beside(scene, line, 'left', [10, 28], ([x, y], size) => {
    const bracket: Path = [
      [5, -14],
      [-5, -14],
      [-5, 14],
      [5, 14],
    ];
    return { shape: 'bracket', paths: [placed(bracket, [x, y], size)], width: PEN_WIDTH * size };
  });
}

function longestFreeRun(space: FreeSpace, path: Path, radius: number): Path {
  let longest: Point[] = [];
  let run: Point[] = [];
  everyAlong(path, 4, (x, y) => {
    if (space.fitsPath([[x, y]], radius)) run.push([x, y]);
    else run = [];
    if (run.length > longest.length) longest = run;
    return true;
  });
  return longest;
}

function drawCarried(scene: Scene, line: LineShape): Drawing | undefined {
  const { space, scale } = scene;
  const width = 0.55 * PEN_WIDTH * scale;
  const waveHeight = 2 * scale;
  for (const share of [1, 0.6]) {
    for (const gap of [9, 7, 5, 2]) {
      const whole = underline(line, line.inkRadius + waveHeight + gap, waveHeight);
      const free = longestFreeRun(space, whole, width / 2 + CLEARANCE + 0.5);
      if (free.length >= share * whole.length) return { shape: 'underline', paths: [free], width };
    }
  }
  return beside(scene, line, 'right', [40, 26], ([x, y], size) => ({
    shape: 'squiggle',
    paths: [wave([x - 20 * size, y], 40 * size, 2 * size)],
    width: 0.55 * PEN_WIDTH * size,
  }));
}

const DRAW = { tick: drawTick, follows: drawArrow, error: drawError, carried: drawCarried, note: drawPin };

/**
 * Draws a teacher's marks as strokes that stay on the page and touch neither `ink` nor each other.
 * They come back in the order asked for; a mark with no ink to point at, or no room at all, is left out.
 */
export function placeMarks<Wanted extends WantedMark>(
  ink: readonly Stroke[],
  marks: readonly Wanted[],
  newId: () => string,
): PlacedMark<Wanted>[] {
  const onInk = marks.filter(({ line }) => line.length > 0);
  if (onInk.length === 0) return [];
  const height = writingHeight(onInk.flatMap(({ line }) => line));
  const scene: Scene = {
    space: new FreeSpace({ x: 0, y: 0, ...PAGE_SIZE }, ink),
    ink,
    scale: Math.min(MAX_SCALE, Math.max(1, height / USUAL_WRITING_HEIGHT)),
  };
  const done = new Map<Wanted, PlacedMark<Wanted>>();
  for (const wanted of ORDER.flatMap((kind) => onInk.filter((mark) => mark.kind === kind))) {
    const drawing = DRAW[wanted.kind](scene, shapeOf(wanted.line), wanted);
    if (!drawing) continue;
    const { shape, paths, width } = drawing;
    for (const path of paths) scene.space.takePath(path, width / 2);
    done.set(wanted, {
      wanted,
      shape,
      strokes: paths.map((path) => strokeAlong(path, { id: newId(), color: MARK_COLOR, width })),
      box: boxAround(paths.flat(), width / 2),
    });
  }
  return onInk.flatMap((wanted) => done.get(wanted) ?? []);
}
