/** A layer as it is stored: a byte for each weight, input by input, with a scale and a bias for each output. */
export interface StoredLayer {
  weights: string;
  scales: number[];
  biases: number[];
}
export type StoredNetwork = Record<string, StoredLayer>;

/**
 * Phones run this without a JIT, where each operation is dear. So inputs are rounded to whole numbers and zeros are
 * skipped, and two outputs' weights share one double, which holds both sums exactly for up to 1,000 inputs.
 */
const LANE = 2 ** 26;
const INPUT_STEPS = 255;
const ROWS_AT_ONCE = 8;

export class Dense {
  private readonly outputs: number;
  private readonly rows: Float64Array[] = [];
  private readonly scales: Float32Array;
  private readonly biases: Float32Array;
  private readonly sums: Float64Array;
  private readonly active: Float64Array[] = [];
  private readonly levels: number[] = [];

  /** `from` and `to` take only some of the layer's outputs. */
  constructor({ weights, scales, biases }: StoredLayer, from = 0, to = scales.length) {
    const bytes = atob(weights);
    const outputs = (this.outputs = to - from);
    const pairs = Math.ceil(outputs / 2);
    this.scales = Float32Array.from(scales.slice(from, to));
    this.biases = Float32Array.from(biases.slice(from, to));
    this.sums = new Float64Array(pairs);
    for (let start = from; start < bytes.length; start += scales.length) {
      const row = new Float64Array(pairs);
      for (let output = 0; output < outputs; output++) {
        row[output >> 1]! += (bytes.charCodeAt(start + output) - 128) * (output & 1 ? LANE : 1);
      }
      this.rows.push(row);
    }
  }

  /** Outputs below `floor` are raised to it, so a floor of 0 is a ReLU. */
  apply(input: ArrayLike<number>, floor = -Infinity): number[] {
    const { rows, sums, active, levels, scales, biases, outputs } = this;
    const inputs = rows.length;
    let largest = 1e-9;
    for (let i = 0; i < inputs; i++) {
      const value = input[i]!;
      if (value > largest) largest = value;
      else if (-value > largest) largest = -value;
    }
    const step = largest / INPUT_STEPS;
    let count = 0;
    for (let i = 0; i < inputs; i++) {
      const value = input[i]!;
      if (value === 0) continue;
      const level = (value / step + (value > 0 ? 0.5 : -0.5)) | 0;
      if (level === 0) continue;
      active[count] = rows[i]!;
      levels[count++] = level;
    }
    while (count % ROWS_AT_ONCE !== 0) {
      active[count] = rows[0]!;
      levels[count++] = 0;
    }
    sums.fill(0);
    for (let at = 0; at < count; at += ROWS_AT_ONCE) addRows(sums, active, levels, at);

    const result = new Array<number>(outputs);
    for (let output = 0; output < outputs; output += 2) {
      const both = sums[output >> 1]!;
      const high = (both / LANE + (both > 0 ? 0.5 : -0.5)) | 0;
      const first = (both - high * LANE) * step * scales[output]! + biases[output]!;
      result[output] = first > floor ? first : floor;
      if (output + 1 === outputs) break;
      const second = high * step * scales[output + 1]! + biases[output + 1]!;
      result[output + 1] = second > floor ? second : floor;
    }
    return result;
  }
}

// prettier-ignore
function addRows(sums: Float64Array, rows: readonly Float64Array[], levels: readonly number[], at: number): void {
  const a = rows[at]!, b = rows[at + 1]!, c = rows[at + 2]!, d = rows[at + 3]!;
  const e = rows[at + 4]!, f = rows[at + 5]!, g = rows[at + 6]!, h = rows[at + 7]!;
  const p = levels[at]!, q = levels[at + 1]!, r = levels[at + 2]!, s = levels[at + 3]!;
  const t = levels[at + 4]!, u = levels[at + 5]!, v = levels[at + 6]!, w = levels[at + 7]!;
  for (let i = 0, end = sums.length; i < end; i++) {
    sums[i]! += a[i]! * p + b[i]! * q + c[i]! * r + d[i]! * s + e[i]! * t + f[i]! * u + g[i]! * v + h[i]! * w;
  }
}
