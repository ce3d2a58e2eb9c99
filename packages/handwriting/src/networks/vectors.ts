export function logSumExp(values: readonly number[]): number {
  let largest = -Infinity;
  for (let i = 0; i < values.length; i++) if (values[i]! > largest) largest = values[i]!;
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += Math.exp(values[i]! - largest);
  return largest + Math.log(sum);
}

export function logSoftmax(scores: number[]): number[] {
  const total = logSumExp(scores);
  return scores.map((score) => score - total);
}

function dot(a: number[], b: number[]): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** Scaled so that its mean square is 1. */
export function normalise(vector: number[]): number[] {
  const scale = 1 / Math.sqrt(dot(vector, vector) / vector.length + 1e-6);
  const scaled = new Array<number>(vector.length);
  for (let i = 0; i < vector.length; i++) scaled[i] = vector[i]! * scale;
  return scaled;
}

export function addTo(vector: number[], more: readonly number[], share = 1): number[] {
  for (let i = 0; i < more.length; i++) vector[i]! += share * more[i]!;
  return vector;
}
