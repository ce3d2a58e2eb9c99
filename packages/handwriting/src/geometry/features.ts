/** Features are bytes, so that the networks see exactly the same numbers in training and in reading. */
export type Features = Int8Array;
export const FEATURE_ONE = 32;

export function toBytes(
  values: Float64Array | readonly number[],
  bytes: Features = new Int8Array(values.length),
  start = 0,
): Features {
  for (let i = 0; i < values.length; i++) {
    const value = values[i]! * FEATURE_ONE;
    if (value !== 0)
      bytes[start + i] = value > 127 ? 127 : value < -127 ? -127 : value + (value > 0 ? 0.5 : -0.5);
  }
  return bytes;
}

/** Keeps small distances sharp and large ones in range. */
export const squash = (value: number): number =>
  value < 0 ? -Math.log(1 - 2 * value) : Math.log(1 + 2 * value);

export const logSize = (units: number): number => Math.log(units + 0.08);

/** Adds ink at a point of the unit square to a `side` × `side` map, shared among the four nearest cells. */
export function addInk(
  maps: Float64Array,
  start: number,
  side: number,
  x: number,
  y: number,
  ink: number,
): void {
  const last = side - 1.0001;
  const across = (x < 0 ? 0 : x > 1 ? 1 : x) * last;
  const down = (y < 0 ? 0 : y > 1 ? 1 : y) * last;
  const column = across | 0;
  const row = down | 0;
  const right = across - column;
  const lower = (down - row) * ink;
  const upper = ink - lower;
  const cell = start + row * side + column;
  maps[cell]! += upper * (1 - right);
  maps[cell + 1]! += upper * right;
  maps[cell + side]! += lower * (1 - right);
  maps[cell + side + 1]! += lower * right;
}
