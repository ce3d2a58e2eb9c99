import { unit, Unit } from 'mathjs';
import { spend } from '../limits';
import { evaluate } from './evaluate';
import { num, operands, rewrite, type Expr, type UnitNode } from './tree';

/** The first of mathjs's base dimensions. The angle that follows them is left out: a radian is a pure number. */
const BASE_UNITS = ['kg', 'm', 's', 'A', 'K', 'cd', 'mol'];

/** The place of information among them. A kilobyte is 1,000 or 1,024 bytes, so none of those is read. */
const BITS = 8;

const OTHER_NAMES = new Map(
  Object.entries({
    hrs: '1 hour',
    yr: '1 year',
    lbs: '1 lb',
    Nm: '1 N m',
    Ns: '1 N s',
    Ah: '1 A h',
    mAh: '1 mA h',
    mph: '1 mi/h',
    kph: '1 km/h',
    cal: '4.184 J',
    kcal: '4184 J',
    rev: '1 cycle',
    rpm: '1 cycle/minute',
    VA: '1 W',
    kVA: '1 kW',
    kNm: '1 kN m',
    Nmm: '1 N mm',
    secs: '1 s',
  }),
);
/** mathjs reads these as an attosecond, an inch and so on. */
const WORDS = new Set('a as at am is in to us by b pi PI re rd em fl gr dr ch li cp pt'.split(' '));

function lookUp(name: string): Unit | undefined {
  const known = name
    .replace(/metre/, 'meter')
    .replace(/^([A-Z])(?=[a-z]{3})/, (first) => first.toLowerCase())
    .replace(/Ω/, 'ohm')
    .replace(/μ/, 'u')
    .replace('°', 'deg');
  const spelled = OTHER_NAMES.get(name);
  if (spelled) return unit(spelled);
  return !WORDS.has(name) && Unit.isValuelessUnit(known) ? unit(1, known) : undefined;
}

/** Reads the inside of `\mathrm{kg\cdot m/s^{2}}`. All that follows a slash divides. */
export function readUnit(latex: string): UnitNode | undefined {
  if (latex.length > 60) return undefined;
  spend(200);
  const plain = latex
    .replace(/\\Omega/g, 'Ω')
    .replace(/\\mu\s*/g, 'μ')
    .replace(/(?:\{\})?\^\{?\\circ\}?\s*/g, '°')
    .replace(/ per /g, '/')
    .replace(/\\cdot|\\[,;! ]|[·*~()]/g, ' ')
    .replace(/\\mathrm|[{}]/g, '')
    .replace(/([kMm])\s+Ω/, '$1Ω')
    // ms^-1 is a speed, not a rate per millisecond.
    .replace(/\bkgm(?=s?\b)/, 'kg m')
    .replace(/\b(k?m|kg|rad|[gJNVW])(s|h|c?m|kg|K)(?=\^-)/g, '$1 $2');
  if (!plain.trim()) return undefined;
  let [value, dimensions] = [1, BASE_UNITS.map(() => 0)];
  for (const [at, product] of plain.split('/').entries()) {
    for (const factor of product.split(' ').filter(Boolean)) {
      const [, name = '', exponent = '1'] = /^([A-Za-zΩμ°]+)(?:\^(-?\d))?$/.exec(factor) ?? [];
      const found = lookUp(name);
      if (!found || found.dimensions[BITS]) return undefined;
      const power = Number(exponent) * (at === 0 ? 1 : -1);
      value *= found.value ** power;
      dimensions = dimensions.map((own, base) => own + (found.dimensions[base] ?? 0) * power);
    }
  }
  return {
    op: 'unit',
    name: latex
      .replace(/^\\,\\mathrm\{(.*)\}$/, '$1')
      .replace(/\\mathrm\{°(.)\}|°(.)/g, '{}^{\\circ}$1$2')
      .trim(),
    value,
    dimensions,
  };
}

export const withoutUnits = (expr: Expr): Expr =>
  rewrite(expr, (part) => (part.op === 'unit' ? num(1) : part));

export type Dimensions = readonly number[];
const NONE: Dimensions = BASE_UNITS.map(() => 0);

export const sameDimensions = (a: Dimensions, b: Dimensions): boolean =>
  a.every((power, base) => Math.abs(power - (b[base] ?? 0)) < 1e-9);
export const isPureNumber = (dimensions: Dimensions): boolean => sameDimensions(dimensions, NONE);

/** Undefined where they cannot be told: a letter is in the way, or unlike things are added. */
export function dimensionsOf(expr: Expr): Dimensions | undefined {
  spend();
  if (expr.op === 'unit') return expr.dimensions;
  if (expr.op === 'symbol' || expr.op === 'call' || expr.op === 'integral' || expr.op === 'matrix')
    return undefined;
  if (!('args' in expr)) return NONE;
  const [left, right] = operands(expr);
  const a = dimensionsOf(left);
  const b = right === left ? a : dimensionsOf(right);
  if (!a || !b) return undefined;
  switch (expr.op) {
    case 'mul':
    case 'div':
      return a.map((power, base) => power + (b[base] ?? 0) * (expr.op === 'mul' ? 1 : -1));
    case 'pow':
      return a.map((power) => power * evaluate(right));
    case 'root':
      return a.map((power) => power / evaluate(right));
    case 'add':
    case 'sub':
      // Zero is often written without its unit.
      if (sameDimensions(a, b) || evaluate(right) === 0) return a;
      return evaluate(left) === 0 ? b : undefined;
    case 'neg':
    case 'abs':
    case 'polar':
      return a;
    default:
      return NONE;
  }
}

export function printDimensions(dimensions: Dimensions): string {
  const factors = BASE_UNITS.flatMap((name, base) => {
    const power = dimensions[base] ?? 0;
    return power === 0 ? [] : [power === 1 ? name : `${name}^{${power}}`];
  });
  return factors.length > 0 ? `\\mathrm{${factors.join('\\,')}}` : '1';
}
