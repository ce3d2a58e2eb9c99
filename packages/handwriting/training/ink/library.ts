import type { Dice, Odds } from '../random/dice';
import { drawForm, mapPoints, type Shape } from './distort';
import { DRAWN_FORMS } from './drawnForms';

export interface CollectedSymbol {
  label: string;
  writer: string;
  strokes: [number, number][][];
}

/** Symbols that people write alike. Sharing their samples stops a network telling them apart by the set they came from. */
const LOOKALIKES: Record<string, Record<string, number>> = {
  c: { C: 0.3 },
  C: { c: 0.4 },
  o: { O: 0.2, '0': 0.2, '\\omicron': 0.02 },
  O: { o: 0.3, '0': 0.4 },
  '0': { O: 0.25, o: 0.25 },
  s: { S: 0.3 },
  S: { s: 0.3 },
  u: { U: 0.1 },
  v: { V: 0.4 },
  V: { v: 0.4 },
  w: { W: 0.3 },
  W: { w: 0.3 },
  x: { X: 0.3, '\\times': 0.08, '\\chi': 0.06 },
  X: { x: 0.2, '\\times': 0.1 },
  '\\times': { X: 1, x: 0.2 },
  z: { Z: 0.4 },
  Z: { z: 0.3 },
  p: { P: 0.2 },
  P: { p: 0.2 },
  k: { K: 0.2 },
  y: { Y: 0.15 },
  '1': { '|': 0.08 },
  '\\pi': { '\\Pi': 0.2, '\\prod': 0.2 },
  '\\phi': { '\\Phi': 0.3 },
  '\\circ': { o: 1, '0': 1 },
  '\\cdot': { '.': 9 },
  "'": { ',': 0.2 },
  ',': { "'": 0.15 },
  '\\{': { '{': 3 },
  '\\}': { '}': 3 },
  '\\%': { '%': 1 },
};
const DRAWN_SHARE: Record<string, number> = {
  x: 0.48,
  n: 0.15,
  v: 0.2,
  '2': 0.14,
  '1': 0.33,
  z: 0.2,
  '7': 0.15,
  '4': 0.12,
  f: 0.2,
  r: 0.15,
  k: 0.15,
  t: 0.15,
};
const MIRRORED: Record<string, string> = {
  '(': ')',
  ')': '(',
  '[': ']',
  ']': '[',
  '<': '>',
  '>': '<',
  '\\leq': '\\geq',
  '\\geq': '\\leq',
};
const MAX_STROKES = 4;

export type Source = () => Shape;

/** Every way of writing each symbol that training knows. */
export class Library {
  private readonly samples = new Map<string, CollectedSymbol[]>();
  private readonly byWriter = new Map<string, CollectedSymbol[]>();

  constructor(symbols: readonly CollectedSymbol[]) {
    const file = (shelf: Map<string, CollectedSymbol[]>, key: string, symbol: CollectedSymbol): void => {
      if (!shelf.get(key)?.push(symbol)) shelf.set(key, [symbol]);
    };
    for (const symbol of symbols) {
      const isOnePoint = symbol.strokes.every((points) => points.length < 2);
      if (symbol.strokes.length > MAX_STROKES || (isOnePoint && !/^\.|cdot/.test(symbol.label))) continue;
      file(this.samples, symbol.label, symbol);
      file(this.byWriter, `${symbol.writer} ${symbol.label}`, symbol);
    }
  }

  /** One person's way of writing a symbol. */
  source(dice: Dice, label: string): Source {
    const forms = DRAWN_FORMS[label];
    const kin: Odds<string> = Object.entries({ [label]: 1, ...LOOKALIKES[label] })
      .filter(([name]) => this.samples.has(name))
      .map(([name, weight]) => [weight, name]);
    const drawnShare =
      DRAWN_SHARE[label] ?? (/^[a-z\d]$/.test(label) ? 0.1 : /^[A-Z]$/.test(label) ? 0.05 : 0.45);
    if (forms && (kin.length === 0 || dice.chance(drawnShare))) {
      const form = dice.pick(forms);
      return () => drawForm(dice, form);
    }
    const mirror = MIRRORED[label];
    const isMirrored = mirror !== undefined && this.samples.has(mirror) && dice.chance(0.2);
    const first = dice.pick(this.samples.get(isMirrored ? mirror : dice.weighted(kin))!);
    const theirs = this.byWriter.get(`${first.writer} ${first.label}`)!;
    return () => {
      const shape = dice.pick(theirs).strokes.map((points) => ([] as number[]).concat(...points));
      return isMirrored ? mapPoints(shape, (x, y) => [-x, y]) : shape;
    };
  }
}
