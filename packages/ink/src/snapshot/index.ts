import { numberPaths, numberWidth } from '../marks/digits';
import { FreeSpace } from '../marks/freeSpace';
import { shapeOf, writingHeight } from '../marks/lineShape';
import { boxAround, pathOf, strokeAlong, type Path, type Point } from '../marks/paths';
import { centred, spotBeside } from '../marks/spots';
import { PAGE_SIZE, type Box, type Stroke } from '../types';

/** Line numbers are boxed and in this colour, so that a reader does not take them for working. */
export const LINE_NUMBER_COLOR = '#0E7490';

const PADDING = 24;
/** Room for numbers beside ink at the very edge of the page. */
const OVERHANG = 240;
/** Symbols this many pixels high read well, and more would only cost bytes. */
const SYMBOL_PIXELS = 44;
const MAX_SCALE = 2;
const MIN_SIDE = 64;

export interface SnapshotPlan {
  /** The part of the page to draw, in page units. It may overhang the page. */
  crop: Box;
  /** Pixels per page unit. */
  scale: number;
  width: number;
  height: number;
  /** The boxed number of each line, as pen strokes in page units, to be drawn over the ink. */
  numbers: Stroke[];
}

function cornersOf({ x, y, width, height }: Box): Path {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
    [x, y],
  ];
}

/** Numbers stand in one margin; a line with other ink to its left has its number right before it. */
function numberLines(
  ink: readonly Stroke[],
  lines: readonly (readonly Stroke[])[],
  symbol: number,
): Stroke[] {
  const space = new FreeSpace(
    boxAround(cornersOf({ x: 0, y: 0, ...PAGE_SIZE }), OVERHANG),
    ink.filter(({ tool }) => tool === 'pen'),
  );
  const digit = Math.min(40, Math.max(14, 0.5 * symbol));
  const shapes = lines.map(shapeOf);
  const margin = Math.min(...shapes.map(({ box }) => box.x)) - 1.5 * digit;
  return shapes.flatMap((shape, index) => {
    const number = index + 1;
    const size = { width: numberWidth(number, digit) + 0.7 * digit, height: 1.6 * digit };
    const room = { width: size.width + 6, height: size.height + 6 };
    const [startX, y] = shape.start;
    const inMargin: Point = [margin - size.width / 2, y];
    const lead = centred(inMargin, room);
    const reachesLine =
      startX - margin < 8 * digit && space.fitsBox({ ...lead, width: startX - lead.x - digit });
    const centre = (reachesLine ? inMargin : spotBeside(space, shape, room, 'left')) ?? inMargin;
    const frame = centred(centre, size);
    space.takeBox(frame);
    return [cornersOf(frame), ...numberPaths(number, centre, digit)].map((path, part) =>
      strokeAlong(path, {
        id: `line-${number}-${part}`,
        color: LINE_NUMBER_COLOR,
        width: digit / (part === 0 ? 14 : 8),
      }),
    );
  });
}

/**
 * Lays out the picture of a page that the tutor reads: cropped to what is on it, whatever the zoom,
 * with `lines` numbered from 1. `maxSide` is in pixels. A page with no lines has no picture.
 */
export function planSnapshot(
  ink: readonly Stroke[],
  lines: readonly (readonly Stroke[])[],
  maxSide: number,
): SnapshotPlan | undefined {
  if (lines.length === 0) return undefined;
  const symbol = writingHeight(lines.flat());
  const numbers = numberLines(ink, lines, symbol);
  const extents = [...ink, ...numbers].map((stroke) => boxAround(pathOf(stroke), stroke.width / 2));
  const crop = boxAround(extents.flatMap(cornersOf), PADDING);
  const readable = Math.min(MAX_SCALE, SYMBOL_PIXELS / Math.max(1, Math.min(symbol, 80)));
  const scale = Math.min(
    maxSide / Math.max(crop.width, crop.height),
    Math.max(readable, MIN_SIDE / Math.min(crop.width, crop.height)),
  );
  const pixels = (units: number): number => Math.max(1, Math.round(units * scale));
  return { crop, scale, width: pixels(crop.width), height: pixels(crop.height), numbers };
}
