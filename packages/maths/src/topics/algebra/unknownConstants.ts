import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact, negate, over } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { isPeriodic } from '../../expr/roots';
import { isSimplified } from '../../expr/simplified';
import {
  contains,
  isComplex,
  isConstant,
  mentions,
  num,
  partsOf,
  replace,
  substitute,
  symbol,
  termsOf,
  variablesOf,
  within,
  type Expr,
} from '../../expr/tree';
import { solveAll, type Case } from '../../numeric/solveAll';
import { isIdentity } from '../../numeric/values';
import { equation, lastSide, residualOf, subjectOf, type Part } from '../../read/statement';
import { differentialEquationOf } from '../differentialEquations/problem';
import { matchingConstants } from '../core/constants';
import { equationModel, lettersOf } from '../core/equations';
import {
  askedExpressions,
  askedLetters,
  definitionsOf,
  expressionsOf,
  givensOf,
  numberAfter,
} from '../core/givens';
import type { Model, Scene } from '../core/model';
import { solutionsTarget } from '../core/solutions';
import { anyOf, valueTarget } from '../core/targets';

// Problems that fix their constants by what a function must do, and not by equations that are written out.

/** "Express ... in the form a(x + p)² + q", "R cos(x - α)", or an identity with letters to find. */
export function matchedForm(context: Context): Model | undefined {
  const { formulas, equations } = givensOf(context);
  const form = context.stated.find(({ before }) => /\b(?:form|as) $/i.test(before))?.statement.parts[0];
  const [identity] =
    /≡|\\equiv|for all|identi/i.test(context.source) ||
    (equations.length === 1 && askedLetters(context).length > 1 && !askedLetters(context).includes('x'))
      ? equations
      : [];
  const source =
    expressionsOf(context).find((expr) => !isConstant(expr)) ??
    definitionsOf(context).find(({ value }) => !isConstant(value))?.value;
  const [left, right] = (form && source ? [source, lastSide(form)] : (identity?.sides ?? [])).map((side) =>
    formulas.expand(side),
  );
  const variable =
    left && right && ['x', '\\theta', 't'].find((name) => mentions(left, name) && mentions(right, name));
  if (!left || !right || !variable || context.task === 'prove' || isComplex(right)) return undefined;
  const letters = variablesOf(left, right).filter((name) => name !== variable);
  const hasAngle = isPeriodic(right, variable);
  const inDegrees = hasAngle && context.notation.angleUnit === 'degrees';
  const solved =
    letters.length > 0 ? matchingConstants(left, right, variable, inDegrees ? 30 : 1) : undefined;
  if (!solved?.complete || solved.cases.length === 0) return undefined;
  const turn = inDegrees ? 360 : 2 * Math.PI;
  const principal = (one: Case): Case =>
    new Map(
      [...one].map(([name, value]) => [
        name,
        hasAngle && isPeriodic(right, name) ? num(((evaluate(value) % turn) + turn) % turn) : value,
      ]),
    );
  const cases = solved.cases
    .map(principal)
    .filter((one) => !hasAngle || [...one.values()].every((value) => evaluate(value) > 0))
    .slice(0, hasAngle ? 1 : undefined);
  const isSure =
    cases.length === 1 &&
    (!hasAngle ||
      [...(cases[0] ?? [])].every(([name, value]) => !isPeriodic(right, name) || evaluate(value) < turn / 4));
  const hasForm = (answer: Expr): boolean =>
    isSimplified(answer) &&
    partsOf(answer).filter(({ op }) => op !== 'number').length <= partsOf(right).length + 4 &&
    ['pow', 'div', 'sin', 'cos'].every(
      (op) =>
        partsOf(right).some((part) => part.op === op && mentions(part, variable)) ===
        partsOf(answer).some((part) => part.op === op && mentions(part, variable)),
    ) &&
    contains(answer, (part) => part !== answer && termsOf(part).length > 1);
  const byValues = solutionsTarget(letters, cases, { certain: isSure && !form });
  return {
    scenes: [
      { formulas: formulas.with(Object.fromEntries(cases[0] ?? [])) },
      { formulas, cases, firm: isSure },
    ],
    targets:
      cases.length === 0 || /hence|maxim|minim|solve/i.test(context.ask)
        ? []
        : [form ? anyOf(valueTarget(left, { start: source, form: hasForm }), byValues) : byValues],
    subject: left,
  };
}

/** "y = ax² + bx passes through (2, 2) and (-1, 8)", with any stationary point or gradient that is given. */
export function curveThroughPoints(context: Context): Model | undefined {
  if (differentialEquationOf(context)) return undefined;
  const { formulas, equations } = givensOf(context);
  const [curve, other] =
    formulas.names().length === 1 && equations.length === 0
      ? [equation(symbol('y'), formulas.expand(symbol(formulas.names()[0] ?? '')))]
      : equations;
  const points = context.stated.flatMap((one) => {
    const at = lastSide(one.statement.parts[0]);
    return at.op === 'matrix' && at.args.length === 2 ? [{ ...one, at }] : [];
  });
  const residual = curve && residualOf(curve);
  if (!residual || other || points.length === 0 || !within(['x', 'y'], variablesOf(residual)))
    return undefined;
  const gradient = numberAfter('(?:gradient|slope)(?: is| of)?', context);
  const slope = negate(over(differentiate(residual, 'x'), differentiate(residual, 'y')));
  const facts = points.flatMap(({ at, before }): Part[] => {
    const place = new Map([
      ['x', at.args[0]],
      ['y', at.args[1] ?? at],
    ]);
    const level = /stationary|turning|maxim|minim|vertex/i.test(before)
      ? 0
      : points.length === 1
        ? gradient
        : undefined;
    return [
      equation(substitute(residual, place), num(0)),
      ...(level === undefined ? [] : [equation(substitute(slope, place), exact(level))]),
    ];
  });
  const unknowns = lettersOf(facts);
  if (unknowns.length === 0 || unknowns.length !== facts.length) return undefined;
  const model = equationModel(context, {
    formulas,
    equations: facts,
    understood:
      askedLetters(context).some((name) => unknowns.includes(name)) || /constants|values/i.test(context.ask),
  });
  const [only, second] = model?.scenes[0]?.cases ?? [];
  const body = curve.sides[0].op === 'symbol' ? lastSide(curve) : undefined;
  const fitted =
    only && !second && body
      ? [{ formulas: new Formulas('x').with({ ...Object.fromEntries(only), y: body }) }]
      : [];
  return model && { ...model, scenes: [...model.scenes, ...fitted] };
}

/** A root that the problem gives fixes a constant of the equation. A complex one fixes two. */
export function knownRoot(context: Context): Model | undefined {
  const [curve, other] = givensOf(context).equations;
  const root = context.stated.find(
    ({
      statement: {
        parts: [part],
      },
      before,
      after,
    }) =>
      isConstant(lastSide(part)) &&
      part.sides[0].op !== 'call' &&
      part.sides.length <= 2 &&
      (part.sides.length === 1 || subjectOf(part)) &&
      /root|solution|zero|\bis $/i.test(before + after.slice(0, 22)),
  );
  const variable = curve && ['x', 'z'].find((name) => mentions(residualOf(curve), name));
  const value = root && lastSide(root.statement.parts[0]);
  if (
    !curve ||
    other ||
    !variable ||
    !value ||
    lettersOf([curve]).length < 2 ||
    !/root|solution/i.test(context.prose)
  )
    return undefined;
  const solved = solveAll([equation(replace(residualOf(curve), variable, value), num(0))]);
  const [only, second] = solved.cases;
  if (!solved.complete || !only || second) return undefined;
  const fitted = substitute(residualOf(curve), only);
  const roots = solveAll([equation(fitted, num(0))], { complex: isComplex(value) }).cases;
  const others = roots.flatMap((one) => one.get(variable) ?? []).filter((one) => !isIdentity(one, value));
  const formulas = new Formulas();
  const asksForOthers = /other (?:root|solution)|remaining|solve/i.test(context.ask);
  return {
    scenes: [
      { formulas, cases: solved.cases, firm: true },
      { formulas, cases: roots.map((one) => new Map([...one, ...only])) },
    ],
    targets: [
      solutionsTarget([...only.keys()], solved.cases, { certain: true }),
      ...(asksForOthers ? others.map((one) => valueTarget(one)) : []),
    ],
  };
}

/** Letters that the equations tie together without fixing, as in "express log 200 in terms of p and q". */
export function inTermsOf(context: Context): Model | undefined {
  const { formulas, equations } = givensOf(context);
  const written = askedExpressions(context);
  const kept = [...(/in terms of([^:.]*)/i.exec(context.ask)?.[1] ?? '').matchAll(/\b[a-zA-Z]\b/g)].map(
    ([letter]) => letter,
  );
  const letters = lettersOf(equations);
  const others = letters.filter((name) => !kept.includes(name));
  const free = (written.length > 0 ? [...others, ...kept] : kept).slice(0, letters.length - equations.length);
  const named = askedLetters(context).filter((name) => others.includes(name));
  const starts =
    written.length > 0
      ? written
      : equations.length > 1
        ? (named.length > 0 ? named : others).map(symbol)
        : [];
  if (
    starts.length === 0 ||
    kept.length === 0 ||
    !within(variablesOf(...starts), letters) ||
    !within(kept, letters)
  )
    return undefined;
  let isUnique = true;
  const cases = [1.7, 2.3, 0.6].flatMap((sample) => {
    const scale =
      letters.some((name) => equations.some((part) => isPeriodic(residualOf(part), name))) &&
      context.notation.angleUnit === 'degrees'
        ? 15
        : 0.6;
    const fixed = free.map((name, at) => equation(symbol(name), num((sample + at / 3) * scale)));
    const found = solveAll([...fixed, ...equations]).cases;
    isUnique &&= found.length === 1;
    return found.slice(-1);
  });
  if (free.length === 0 || cases.length < 2) return undefined;
  const scene: Scene = { formulas, cases, sampled: true, firm: isUnique };
  const form = (answer: Expr): boolean => !isConstant(answer) && within(variablesOf(answer), kept);
  return {
    scenes: [scene],
    targets: starts.map((start) =>
      valueTarget(start, { start: written.length === 1 ? start : undefined, scene, form, letters: kept }),
    ),
  };
}
