import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { evaluate } from '../../expr/evaluate';
import { literalOf, num, type Expr } from '../../expr/tree';
import { toKeyboardForm } from '../../syntax/unicode';
import { numberAfter } from '../core/givens';
import type { Model } from '../core/model';
import { called, quantityModel, questionOf } from '../core/quantities';
import { valueTarget } from '../core/targets';

// A triangle's sides are named for the corners that they face, or for their own two ends.

type Measures = Partial<Record<string, number>>;

const square = (x: number): number => x * x;

/** Every triangle with these sides a, b, c and angles A, B, C, in radians. Two sides and an angle may fit two. */
function trianglesWith(known: Measures): Measures[] {
  const turns = ['abc', 'bca', 'cab', 'acb', 'bac', 'cba'].map((order) => [...order, ...order.toUpperCase()]);
  for (const [a = '', b = '', c = '', A = '', B = '', C = ''] of turns) {
    const { [a]: x, [b]: y, [c]: z, [A]: alpha, [B]: beta, [C]: gamma } = known;
    const next = (name: string, ...values: number[]): Measures[] =>
      values.filter((value) => value > 1e-9).flatMap((value) => trianglesWith({ ...known, [name]: value }));
    if (alpha && beta && !gamma) return next(C, Math.PI - alpha - beta);
    if (x && y && z && !gamma) return next(C, Math.acos((square(x) + square(y) - square(z)) / (2 * x * y)));
    if (x && y && gamma && !z) return next(c, Math.sqrt(square(x) + square(y) - 2 * x * y * Math.cos(gamma)));
    if (x && alpha && beta && !y) return next(b, (x * Math.sin(beta)) / Math.sin(alpha));
  }
  for (const [a = '', b = '', , A = '', B = ''] of turns) {
    const { [a]: x, [b]: y, [A]: alpha, [B]: beta } = known;
    const angle = x && y && alpha && !beta ? Math.asin((y * Math.sin(alpha)) / x) : NaN;
    if (angle) return [angle, Math.PI - angle].flatMap((value) => trianglesWith({ ...known, [B]: value }));
  }
  return Object.keys(known).length === 6 ? [known] : [];
}

export function triangle(context: Context): Model | undefined {
  if (!/triang|△/i.test(context.source)) return undefined;
  const corners = /(?:[Tt]riangle|△) ?\$?([A-Z]{3})\b/.exec(context.source)?.[1] ?? 'ABC';
  /** The standard name of a side or an angle, however it is written. */
  const standard = (name: string): string | undefined => {
    const places = [...name.toUpperCase()].map((letter) => corners.indexOf(letter));
    const [first = -1, second = -1] = places;
    if (places.includes(-1) || name.length > 3 || new Set(places).size < name.length) return undefined;
    if (name.length === 2) return name === name.toUpperCase() ? 'abc'.charAt(3 - first - second) : undefined;
    return name.length === 3
      ? 'ABC'.charAt(second)
      : (name === name.toUpperCase() ? 'ABC' : 'abc').charAt(first);
  };
  const text = toKeyboardForm(context.source)
    .replace(/\\(?:text|mathrm|hat|widehat)\{~?|\\[,; ]|[${}]/g, '')
    .replace(/\^\\circ/g, '°');
  const given = [
    ...text.matchAll(/(?<![A-Za-z])([A-Za-z]{1,3}) ?(?:=|is) ?(\d+(?:\.\d+)?)(?![\d/√^]| ?\\?(?:sqrt|pi))/g),
  ];
  const known: Measures = Object.fromEntries(
    given.flatMap(([, name = '', digits]) => {
      const own = standard(name);
      return own ? [[own, Number(digits) * (own === own.toUpperCase() ? Math.PI / 180 : 1)]] : [];
    }),
  );
  const [, ...sides] =
    /sides\D{0,25}(\d+(?:\.\d+)?)(?: [cm]?m)?, (\d+(?:\.\d+)?)(?: [cm]?m)?,? and (\d+(?:\.\d+)?)/.exec(
      text,
    ) ?? [];
  const [, one, other, between] =
    /sides\D*(\d+(?:\.\d+)?)(?: [cm]?m)? and (\d+(?:\.\d+)?)\D*(?:between them|included angle)\D*(\d+(?:\.\d+)?)°/.exec(
      text,
    ) ?? [];
  sides
    .map(Number)
    .sort((p, q) => p - q)
    .forEach((side, at) => (known['abc'.charAt(at)] = side));
  if (between)
    Object.assign(known, { a: Number(one), b: Number(other), C: (Number(between) * Math.PI) / 180 });
  const isLettered = given.length > 0;
  const square90 = standard(
    /right[- ]angled? (?:is )?at ([A-Z])\b/.exec(text)?.[1] ??
      /hypotenuse ([A-Za-z]{1,2})\b/.exec(text)?.[1] ??
      '',
  )?.toUpperCase();
  if (square90) known[square90] = Math.PI / 2;
  const units = new Set(
    context.quantities.map((quantity) => evaluate(quantity) / (literalOf(quantity)?.value ?? 1)),
  );
  const all =
    Object.keys(known).length === 3 && units.size < 2 && !/radian|π|\\pi/.test(text)
      ? trianglesWith(known)
      : [];
  const fitting = all.filter(
    (one) =>
      all.length === 1 ||
      !/obtuse|acute/i.test(text) ||
      /obtuse/i.test(text) ===
        ['A', 'B', 'C'].some(
          (name) => !known[name] && (one[name] ?? 0) > Math.PI / 2 && known[name.toLowerCase()],
        ),
  );
  const inUnit = context.notation.angleUnit === 'degrees' ? 180 / Math.PI : 1;
  const valueOf = (one: Measures, name: string): Expr | undefined => {
    if (/^\\text\{area/.test(name))
      return num(((one.a ?? NaN) * (one.b ?? NaN) * Math.sin(one.C ?? NaN)) / 2);
    const own = standard(
      name.replace(/^\\text\{angle (.*)\}$/, (_, letters: string) =>
        letters.replaceAll(' ', '').toUpperCase(),
      ),
    );
    return own ? num((one[own] ?? NaN) * (own === own.toUpperCase() ? inUnit : 1)) : undefined;
  };
  const [first] = fitting;
  if (!first) return undefined;
  const question = questionOf(context);
  const inWords = Object.entries({ C: /largest angle/i, A: /smallest angle/i, c: /third side/i }).filter(
    ([, words]) => !isLettered && words.test(question),
  );
  const asked = [
    ...inWords.map(([name]) => name),
    ...(/\barea\b/i.test(question) ? ['\\text{area}'] : []),
    ...(
      question.replace(/triangle \w+|\ba(?= [a-z]{3})(?! and)/g, '').match(/\b[A-Za-z]{1,3}\b/g) ?? []
    ).filter((name) => standard(name) && !known[standard(name) ?? '']),
  ];
  const wanted = /both|two|possible/i.test(question) ? fitting : [first];
  return {
    // The letters of a general formula need not be this triangle's, so only the problem's own are fixed.
    scenes: fitting.map((one) => ({
      formulas: new Formulas(undefined, [(name) => valueOf(one, name)]),
      fixes: (name) =>
        isLettered &&
        fitting.length === 1 &&
        !/obtuse/i.test(text) &&
        (asked.includes(name) || given.some((match) => match[1] === name)),
    })),
    targets: /perimeter|height|altitude|median|bisect/i.test(question)
      ? []
      : asked.flatMap((name) =>
          wanted.map((one) =>
            valueTarget(valueOf(one, name) ?? num(NaN), {
              names: isLettered && fitting.length === 1 ? called(name) : undefined,
            }),
          ),
        ),
  };
}

export function sector(context: Context): Model | undefined {
  const radius =
    numberAfter('radius(?: of| is)?', context) ?? Number(/\br ?= ?(\d+(?:\.\d+)?)/.exec(context.source)?.[1]);
  const [, size, mark] = /(\d+(?:\.\d+)?) ?(°|\^\{?\\circ|degrees|rad)/.exec(context.source) ?? [];
  if (
    !/sector|\barc\b/i.test(context.prose) ||
    !radius ||
    !size ||
    context.numbers.size > 3 ||
    /segment|chord|major|cone/i.test(context.prose)
  )
    return undefined;
  const angle = Number(size) * (mark === 'rad' ? 1 : Math.PI / 180);
  const r = Number(/radius\D{0,12}(\d+(?:\.\d+)?)/.exec(context.source)?.[1] ?? radius);
  const model = quantityModel(context, new Formulas(), [
    {
      asked: /arc length|length of (?:the |its )?arc/i,
      names: called('s l', 'arc(?: length)?'),
      value: num(r * angle),
    },
    { asked: /area/i, names: called('A', 'area'), value: num((r * r * angle) / 2) },
    { asked: /perimeter/i, names: called('P', 'perimeter'), value: num(r * angle + 2 * r) },
  ]);
  return { scenes: model.scenes, targets: model.targets.map((target) => ({ ...target, start: undefined })) };
}
