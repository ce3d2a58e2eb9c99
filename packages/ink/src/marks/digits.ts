import { arc, placed, type Path, type Point } from './paths';

/** Each digit is one stroke, 1 high and centred on the origin, so numbers need no font. */
// prettier-ignore
const DIGITS: Path[] = [
  arc([0, 0], 0.28, 0.5, -90, 270),
  [[-0.2, -0.3], [0.06, -0.5], [0.06, 0.5]],
  [...arc([0, -0.23], 0.27, 0.27, 190, 400), [-0.28, 0.5], [0.3, 0.5]],
  [...arc([-0.02, -0.27], 0.25, 0.23, 205, 450), ...arc([-0.02, 0.23], 0.3, 0.27, -90, 155)],
  [[0.16, 0.5], [0.16, -0.5], [-0.33, 0.22], [0.33, 0.22]],
  [[0.25, -0.5], [-0.19, -0.5], ...arc([-0.03, 0.19], 0.31, 0.31, -130, 145)],
  [...arc([0.2, 0.2], 0.49, 0.7, -92, -180), ...arc([0, 0.2], 0.29, 0.3, 180, -180)],
  [[-0.3, -0.5], [0.3, -0.5], [-0.1, 0.5]],
  [...arc([0, -0.27], 0.23, 0.23, 90, 450), ...arc([0, 0.23], 0.29, 0.27, -90, -450)],
  [...arc([0, -0.2], 0.29, 0.3, 0, -360), ...arc([-0.2, -0.2], 0.49, 0.7, 0, 88)],
];
const ADVANCE = 0.82;

export function numberWidth(value: number, height: number): number {
  return String(value).length * ADVANCE * height;
}

export function numberPaths(value: number, [x, y]: Point, height: number): Path[] {
  const digits = [...String(value)];
  return digits.map((digit, i) =>
    placed(DIGITS[Number(digit)]!, [x + (i - (digits.length - 1) / 2) * ADVANCE * height, y], height),
  );
}
