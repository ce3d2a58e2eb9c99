import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { evaluate } from '../../expr/evaluate';
import { isConstant, num } from '../../expr/tree';
import { bestOf } from '../../numeric/outcome';
import { lastSide } from '../../read/statement';
import { definitionsOf, expressionsOf } from '../core/givens';
import type { Model } from '../core/model';
import { called, quantityModel } from '../core/quantities';
import { matches } from '../core/scenes';

const COUNTS = 'one two three four five six seven eight nine ten'.split(' ');
const MOST_STRIPS = 40;

/** The weight of each ordinate of a strip, and where across the strip it stands. */
const METHODS: [RegExp, [place: number, weight: number][]][] = [
  [
    /trapez/i,
    [
      [0, 1 / 2],
      [1, 1 / 2],
    ],
  ],
  [/mid-?(?:point|ordinate)/i, [[0.5, 1]]],
  [/left/i, [[0, 1]]],
  [/right/i, [[1, 1]]],
  [
    /simpson/i,
    [
      [0, 1 / 6],
      [0.5, 4 / 6],
      [1, 1 / 6],
    ],
  ],
];

/** A rule's estimate is the answer, and not the integral's true value. */
export function estimate(context: Context): Model | undefined {
  const weights = METHODS.find(([pattern]) => pattern.test(context.prose))?.[1];
  const integral = expressionsOf(context).find(({ op }) => op === 'integral');
  const [, word = '', kind] =
    /(\d+|one|two|three|four|five|six|seven|eight|nine|ten) (?:equal )?(strips|(?:sub-?)?intervals|rectangles|trapez\w+|ordinates)\b/i.exec(
      context.prose,
    ) ?? [];
  const [body, letter, lower, upper] = integral?.op === 'integral' ? integral.args : [];
  if (!weights || !body || letter?.op !== 'symbol' || !lower || !upper) return undefined;
  const [from, to] = [evaluate(lower), evaluate(upper)];
  const named = (name: string): number =>
    evaluate(definitionsOf(context).find((one) => one.name === name)?.value ?? num(NaN));
  const strips =
    (COUNTS.indexOf(word) + 1 || Number(word)) - (kind === 'ordinates' ? 1 : 0) ||
    named('n') ||
    Math.round((to - from) / named('h'));
  const panels = weights.length === 3 ? strips / 2 : strips;
  if (!Number.isInteger(panels) || panels < 1 || panels > MOST_STRIPS) return undefined;
  const width = (to - from) / panels;
  const areas = Array.from({ length: panels }, (_, at) =>
    weights.map(
      ([place, weight]) => weight * width * evaluate(body, { [letter.name]: from + (at + place) * width }),
    ),
  );
  const value = num(areas.flat().reduce((total, area) => total + area));
  const model = quantityModel(context, new Formulas(letter.name).define('f', body, letter.name), [
    { asked: /./, names: /^(?:[TSMLRIA](?:_\d+)?|\\text\{(?:area|estimate|integral)\})$/, value },
    { names: called('h \\Delta~x'), value: exact((to - from) / strips), sure: true },
  ]);
  return {
    scenes: model.scenes,
    targets: /exact|error|compare/i.test(context.ask)
      ? []
      : model.targets.map((target) => ({ ...target, start: undefined })),
    judge: (
      {
        readings: [
          {
            parts: [part],
          },
        ],
      },
      leeway,
      head,
    ) =>
      (head ?? part.sides[0]).op === 'integral' &&
      lastSide(part).op !== 'integral' &&
      isConstant(lastSide(part))
        ? bestOf(
            [value, integral ?? value].map((one) =>
              matches(one, lastSide(part), { ...leeway, inherited: true }),
            ),
          )
        : undefined,
  };
}
