import type { Context } from '../../context/context';
import { FINDS } from '../../context/wording';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { num, substitute, symbol, variablesOf } from '../../expr/tree';
import type { Case } from '../../numeric/solveAll';
import { equation, statementOf } from '../../read/statement';
import type { Assessment, Model, Said, Target } from '../core/model';
import { called } from '../core/quantities';
import { solutionsTarget } from '../core/solutions';
import { anyOf, OPEN, rangeTarget, valueTarget } from '../core/targets';
import type { Curve } from './curve';
import { at, solve } from './places';

export const STATIONARY =
  /stationary|turning|critical|maxim|minim|extrem|greatest|least|largest|smallest|vertex|highest|lowest|how high|horizontal tangent|at rest/i;

/** Each stationary point must be called a maximum or a minimum, on a line that shows which point is meant. */
function natureTarget(curve: Curve, cases: readonly Case[]): Target {
  const bend = differentiate(curve.slope, curve.variable);
  const points = cases.map((one) => ({
    x: evaluate(substitute(symbol(curve.variable), one)),
    kind: Math.sign(Math.round(1e9 * evaluate(substitute(bend, one)))),
  }));
  const assess = (working: readonly Said[]): Assessment => {
    const lines = [...new Map(working.map((said) => [said.line, said])).values()];
    const verdicts = lines.flatMap((said) =>
      said.text
        .split(/(?<=max\w*|min\w*)(?:\}|\s)*(?:[,;]|and)(?=.*(?:max|min))|(?<=\))(?:,| and)(?=.*(?:max|min))/)
        .flatMap((text) => {
          const kind = /max/i.test(text) === /min/i.test(text) ? 0 : /min/i.test(text) ? 1 : -1;
          const x = /(?:\(|[xt] ?= ?)(-?[\d.]+)(?:\/(\d+))?(?![\w.])/.exec(text);
          const point =
            points.length === 1
              ? points[0]
              : points.find((one) => Math.abs(one.x - Number(x?.[1]) / Number(x?.[2] ?? 1)) < 0.01);
          return kind && point?.kind ? [{ said, point, right: point.kind === kind }] : [];
        }),
    );
    const mistaken = verdicts.find(({ right }) => !right);
    if (mistaken)
      return {
        state: 'missed',
        by: mistaken.said,
        evidence: { rule: 'differs from the problem', subject: 'the nature of that point' },
      };
    const judged = new Set(verdicts.map(({ said }) => said.line));
    return points.every((one) => verdicts.some(({ point }) => point === one))
      ? { state: 'met', by: working.filter(({ line }) => judged.has(line)) }
      : OPEN;
  };
  return { assess };
}

export function stationaryPoints(context: Context, curve: Curve): Model | undefined {
  const bends = /inflect|inflex/i.test(context.ask);
  if (!STATIONARY.test(context.ask) && !bends) return undefined;
  const { variable, name, body } = curve;
  const rate = bends && body ? differentiate(curve.slope, variable) : curve.slope;
  const found = solve(context, curve, [equation(rate, num(0))]);
  const cases = found.map((one) => (body ? new Map([...one, ['y', substitute(body, one)]]) : one));
  const isPlain = body && variablesOf(body).length === 1 && cases.length > 0;
  const ends = Object.values(context.domains[variable] ?? {}).filter(Number.isFinite);
  const hasEnds = ends.length === 2 && !/stationary|turning/i.test(context.ask);
  const scenes = [
    curve.scene,
    at(
      curve,
      found,
      isPlain &&
        !hasEnds &&
        !(bends ? STATIONARY : /concav|infle[cx]/i).test(context.prose) &&
        !/sketch|intercept/i.test(context.prose),
    ),
    at(
      curve,
      ends.map((end) => new Map([[variable, num(end)]])),
    ),
  ];
  if (!isPlain) return { scenes, targets: [] };
  const extreme = /maxim|greatest|largest|how high|minim|least|smallest/i.exec(context.ask);
  if (
    extreme &&
    !/points?\b|coordinates|classify|nature|whether|value of \w (?:that|which|for)|which \w\b|when|time/i.test(
      context.ask,
    )
  ) {
    const values = [...found, ...(hasEnds ? ends.map((end) => new Map([[variable, num(end)]])) : [])]
      .map((one) => substitute(body, one))
      .sort((a, b) => evaluate(a) - evaluate(b));
    const wanted = [
      /minim|least|smallest/i.test(context.ask) ? values[0] : undefined,
      /maxim|greatest|largest|how high/i.test(context.ask) ? values.at(-1) : undefined,
    ];
    return {
      scenes,
      targets:
        hasEnds || values.length === 1
          ? wanted.flatMap((value) =>
              value
                ? [
                    valueTarget(value, {
                      names: values.length === 1 ? called(name, '(?:m[ai][xn]\\w*)(?: value)?') : undefined,
                    }),
                  ]
                : [],
            )
          : [],
    };
  }
  const isPart = extreme && cases.length > 1 && !/classify|nature|whether|and|or/i.test(context.ask);
  if (isPart) return { scenes, targets: [] };
  const places = solutionsTarget([variable], cases, { certain: !context.physical, axes: [variable, 'y'] });
  const heights = cases.map((one) => valueTarget(one.get('y') ?? body, { coordinate: 1 }));
  const needsHeights =
    /coordinates of|points?\b/i.test(context.ask) &&
    new RegExp(FINDS, 'i').test(context.ask.replace(/evaluate/i, '')) &&
    !/x-coordinate|critical|values? of/i.test(context.ask);
  const classifies = /classify|nature|whether|distinguish|determine which|max\w* (?:and|or) min/i.test(
    context.ask,
  );
  return {
    scenes,
    targets: [places, ...(needsHeights ? heights : []), ...(classifies ? [natureTarget(curve, found)] : [])],
  };
}

export function monotonic(context: Context, curve: Curve): Model | undefined {
  const [rises, falls] = [/increasing/i.test(context.ask), /decreasing/i.test(context.ask)];
  if ((!rises && !falls) || !curve.body || context.physical) return undefined;
  const where = (relation: '<' | '>' | '\\le' | '\\ge'): Target =>
    rangeTarget(statementOf({ sides: [curve.slope, num(0)], relations: [relation] }), curve.variable);
  const scenes = [curve.scene, at(curve, solve(context, curve, [equation(curve.slope, num(0))]))];
  return {
    scenes,
    targets:
      rises && falls ? [] : [rises ? anyOf(where('>'), where('\\ge')) : anyOf(where('<'), where('\\le'))],
  };
}
