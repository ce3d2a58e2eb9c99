/*
 * Exponential-Golomb coding of signed integers: small ones take few bits, and a rare large one costs little.
 * A run is one byte for the code's order, then the codes, padded to a whole byte.
 */

/** Four bytes hold at least this many bits from any starting bit. */
const WINDOW_BITS = 25;
const HIGHEST_ORDER = 16;
/** Values must stay below this in size, so that a code's digits fit the window. */
export const GOLOMB_LIMIT = 2 ** 22;

export const zigzag = (signed: number): number => ((signed << 1) ^ (signed >> 31)) >>> 0;
export const unzigzag = (folded: number): number => (folded >>> 1) ^ -(folded & 1);

const { clz32 } = Math;

/** About the mean length of the values in bits, which is near the best order. */
function orderFor(folded: readonly number[]): number {
  let bits = 0;
  for (const value of folded) bits += 32 - clz32(value);
  return Math.min(HIGHEST_ORDER, Math.floor(bits / Math.max(1, folded.length)));
}

export function writeGolombRun(out: number[], values: readonly number[]): void {
  const folded = values.map(zigzag);
  const order = orderFor(folded);
  out.push(order);
  let held = 0;
  let heldBits = 0;
  function put(value: number, bits: number) {
    held = (held << bits) | value;
    for (heldBits += bits; heldBits >= 8; heldBits -= 8) out.push((held >>> (heldBits - 8)) & 255);
  }
  for (const value of folded) {
    const digits = value + (1 << order);
    const length = 32 - clz32(digits);
    put(0, length - 1 - order);
    put(digits, length);
  }
  if (heldBits > 0) put(0, 8 - heldBits);
}

/** Fills `values`, and returns where the run ends: past the end of `bytes` if it is not a valid one. */
export function readGolombRun(bytes: Uint8Array, start: number, values: Int32Array): number {
  const order = bytes[start] ?? 0;
  const bias = 1 << order;
  let bit = (start + 1) * 8;
  const windowAt = () => {
    const at = bit >> 3;
    return (
      ((bytes[at]! << 24) | (bytes[at + 1]! << 16) | (bytes[at + 2]! << 8) | bytes[at + 3]!) << (bit & 7)
    );
  };
  for (let i = 0, count = values.length; i < count; i++) {
    const window = windowAt();
    const zeros = clz32(window);
    const length = zeros + order + 1;
    if (length > WINDOW_BITS) return Infinity;
    bit += zeros;
    const folded = ((zeros + length > WINDOW_BITS ? windowAt() : window << zeros) >>> (32 - length)) - bias;
    values[i] = unzigzag(folded);
    bit += length;
  }
  return Math.ceil(bit / 8);
}
