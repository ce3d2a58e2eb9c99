import type { Context } from '../../context/context';
import type { Formulas } from '../../context/formulas';
import { isInstruction, wantsSomeRoots, wordsOnly } from '../../context/wording';
import { evaluate, evaluateComplex, near } from '../../expr/evaluate';
import {
  contains,
  hasOp,
  isComplex,
  isConstant,
  literalOf,
  substitute,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { withoutUnits } from '../../expr/units';
import { truthOf } from '../../numeric/inequalities';
import { solveAll, type Case, type Solved } from '../../numeric/solveAll';
import { isIdentity } from '../../numeric/values';
import { equation, isInequality, lastSide, subjectOf, unknownsOf, type Part } from '../../read/statement';
import { askedExpressions, askedLetters, definitionIn, givensOf } from './givens';
import type { Model, Target } from './model';
import { solutionsTarget } from './solutions';
import { valueTarget } from './targets';

const MEETING = /intersect|\bmeets?\b|cross(?:es)?\b(?!.*axis)|\bcuts?\b(?!.*axis)|\bpairs?\b|common points/i;

const EVERY_SOLUTION =
  /^(?:list|give|state|write down) (?:all|every) (?:the )?(?:solution|root)s? (?:of|to) ⟨/i;

/** Words that ask for only one of the solutions, given in rising order. */
const PICKS: [RegExp, (values: Expr[]) => Expr[]][] = [
  [/\b(?:smalle(?:r|st)|least|lower|first|earliest)\b/i, (values) => values.slice(0, 1)],
  [/\b(?:large(?:r|st)|greate(?:r|st)|bigge(?:r|st)|higher)\b(?! than)/i, (values) => values.slice(-1)],
  [/(?:find|give|state) (?:an?|one) (?:real |possible )?(?:root|solution|value)/i, (values) => values],
];

export const lettersOf = (equations: readonly Part[]): string[] =>
  variablesOf(...equations.flatMap(({ sides }) => sides));

/** The solutions that meet the problem's conditions. */
export function solveWithin(context: Context, equations: readonly Part[], complex = false): Solved {
  const { cases, complete } = solveAll(equations, { domains: context.domains, complex });
  const orderings = context.stated
    .map(({ statement }) => statement)
    .filter((statement) => isInequality(statement) && unknownsOf(statement).length > 1);
  const isAllowed = (one: Case): boolean => {
    const point = Object.fromEntries([...one].map(([name, value]) => [name, evaluate(value)]));
    // A root that was found to a few places may sit on the very end of its range.
    const tidy = Object.fromEntries(
      Object.entries(point).map(([name, value]) => {
        const { from = NaN, to = NaN } = context.domains[name] ?? {};
        return [name, [from, to].find((end) => Math.abs(end - value) < 1e-6) ?? value];
      }),
    );
    return [...context.conditions, ...orderings].every((condition) => truthOf(condition, tidy) !== false);
  };
  return { cases: cases.filter(isAllowed), complete };
}

export const expandedBy = (formulas: Formulas, equations: readonly Part[]): Part[] =>
  equations
    .map((part) => equation(formulas.expand(part.sides[0]), formulas.expand(lastSide(part))))
    .filter(({ sides: [left, right = left] }) => !isIdentity(left, right));

/** The value that an expression has in every case, if it has just one. */
export function valueInAll(expr: Expr, cases: readonly Case[]): Expr | undefined {
  const values = cases.map((one) => substitute(expr, one));
  const [first] = values;
  const agrees = (other: Expr): boolean =>
    first !== undefined && (isIdentity(first, other) || near(evaluate(first), evaluate(other)));
  return first && isConstant(first) && values.every(agrees) ? first : undefined;
}

export interface Posed {
  formulas: Formulas;
  equations: Part[];
  /** The equations say all that the words do, so their solutions are what is asked for. */
  understood?: boolean;
}

const statedValues = ({ stated }: Context): Expr[] =>
  stated.flatMap(
    ({
      statement: {
        parts: [part],
      },
    }) => (part.sides.length === 1 || subjectOf(part) ? [lastSide(part)].filter(isConstant) : []),
  );

function targetsFor(
  context: Context,
  { formulas, equations, understood }: Posed,
  { cases }: Solved,
): Target[] {
  const posedValuesOnly = equations.every((part) => literalOf(lastSide(part)) && definitionIn(part));
  const asked = askedExpressions(context).filter(
    (expr) => !hasOp(expr, 'matrix') && (!isConstant(expr) || hasOp(expr, 'call') || posedValuesOnly),
  );
  const worked = asked.map((start) => valueInAll(formulas.expand(start), cases));
  const isPlain =
    understood || isInstruction(context.ask) || context.direct || EVERY_SOLUTION.test(context.ask);
  if (asked.length > 0 && !understood && context.task !== 'solve')
    return isPlain && !worked.includes(undefined)
      ? asked.map((start, at) => valueTarget(worked[at] ?? start, { start, alone: asked.length === 1 }))
      : [];
  const given = equations.flatMap((part) => {
    const { name, value } = definitionIn(part) ?? {};
    return value && isConstant(value) && (equations.length > 1 || (!understood && literalOf(value)))
      ? [name]
      : [];
  });
  const unknowns = lettersOf(equations).filter((name) => !given.includes(name));
  const named = askedLetters(context).filter((name) => unknowns.includes(name));
  const meets = MEETING.test(context.ask) && unknowns.length > 1;
  if (
    unknowns.length === 0 ||
    !(isPlain || meets || named.length > 0 || (context.task === 'solve' && /\bsolve/i.test(context.ask)))
  )
    return [];
  const letters = named.length > 0 ? [...new Set(named)] : unknowns;
  const isPositive = (one: Case): boolean => letters.every((name) => evaluate(one.get(name) as Expr) > 0);
  const sensible = context.physical && cases.some(isPositive) ? cases.filter(isPositive) : cases;
  if (/\b(?:sum|product|difference) of (?:the|its|these) (?:root|solution)/i.test(context.ask)) return [];
  const pick = PICKS.find(([words]) => words.test(context.ask) && letters.length === 1)?.[1];
  const values = sensible
    .flatMap((one) => one.get(letters[0] ?? '') ?? [])
    .sort((a, b) => evaluate(a) - evaluate(b));
  const [picked, ...alternatives] = pick?.(values) ?? [];
  if (picked) return [valueTarget(picked, { or: alternatives })];
  const certain =
    (isPlain || meets) &&
    !context.physical &&
    !wantsSomeRoots(context.ask) &&
    (cases.length > 0 || equations.length === 1);
  return [
    solutionsTarget(letters, sensible, {
      certain,
      axes: unknowns,
      known: /root|solution/i.test(context.prose) && letters.length === 1 ? statedValues(context) : [],
    }),
  ];
}

/** Letters that equations fix. The solutions are complex where the problem says so, or where none is real. */
function inOneSystemOfUnits(context: Context, posed: Posed): Model | undefined {
  const equations = expandedBy(posed.formulas, posed.equations);
  const letters = lettersOf(equations);
  if (letters.length === 0 || equations.some(({ sides }) => sides.some((side) => hasOp(side, 'derivative'))))
    return undefined;
  const wantsReal =
    /\breal\b(?! (?:root|solution|zero) ⟨)/i.test(context.prose) && !/complex|imaginary/i.test(context.ask);
  const isOverComplex =
    !wantsReal &&
    letters.length <= equations.length &&
    (context.notation.complex ||
      (letters.includes('z') && letters.length === 1) ||
      equations.some(({ sides }) => sides.some(isComplex)));
  let solved = solveWithin(context, equations, isOverComplex);
  if (isOverComplex && !solved.complete) {
    const real = solveWithin(context, equations);
    solved = { ...real, complete: real.complete && real.cases.length > 0 };
  }
  if (solved.cases.length === 0 && letters.length === 1 && !wantsReal && context.conditions.length === 0) {
    const complex = solveWithin(context, equations, true);
    if (
      complex.complete &&
      complex.cases.every((one) => evaluateComplex(one.get(letters[0] ?? '') as Expr).im)
    )
      solved = complex;
  }
  const { formulas } = posed;
  // A letter with two values is in two situations, which no one solution covers.
  const valued = equations.flatMap((part) => (isConstant(lastSide(part)) && subjectOf(part)?.name) || []);
  if (new Set(valued).size < valued.length) return { scenes: [{ formulas }], targets: [] };
  // Equations in one letter with no common solution are separate exercises.
  if (letters.length === 1 && equations.length > 1 && solved.cases.length === 0)
    return { scenes: [{ formulas }], targets: [] };
  const hasOtherLetters = context.conditions.some((one) => unknownsOf(one).length > 1);
  // A number in the words is a fact that the equations lack.
  const lacksAFact =
    !posed.understood &&
    context.quantities.length === 0 &&
    /\b(?:is|equals|be) -?\d/.test(wordsOnly(context.prose));
  if (lacksAFact) return { scenes: [{ formulas, cases: solved.cases }], targets: [] };
  const firm = solved.complete && solved.cases.length > 0 && !hasOtherLetters;
  return {
    scenes: [{ formulas, cases: solved.cases, firm, fixes: formulas.has }],
    targets:
      solved.complete ||
      (/\b(?:first|smallest|least)\b/i.test(context.ask) &&
        letters.some((name) => context.domains[name]?.from === 0))
        ? targetsFor(context, { ...posed, equations }, solved)
        : [],
  };
}

/** As the equations stand, and where they have units such as kN, also in bare numbers of those units. */
export function equationModel(context: Context, posed: Posed = givensOf(context)): Model | undefined {
  const model = inOneSystemOfUnits(context, posed);
  const isScaled = posed.equations.some(({ sides }) =>
    sides.some((side) => contains(side, (part) => part.op === 'unit' && part.value !== 1)),
  );
  const equations = posed.equations.map((part) =>
    equation(withoutUnits(part.sides[0]), withoutUnits(lastSide(part))),
  );
  const bare = isScaled ? inOneSystemOfUnits(context, { ...posed, equations }) : undefined;
  if (!model || !bare) return model;
  // An equation in bare numbers is in units that nobody has named.
  const hasBareOne = posed.equations.some(
    ({ sides }) =>
      !sides.some((side) => hasOp(side, 'unit')) &&
      sides.some((side) => contains(side, (part) => part.op === 'number' && part.value > 4)) &&
      lettersOf([{ sides, relations: [] }]).length === 1,
  );
  if (hasBareOne) return { scenes: bare.scenes.map((scene) => ({ ...scene, firm: false })), targets: [] };
  const isMixed =
    new Set(context.quantities.map((one) => evaluate(one) / (literalOf(one)?.value ?? 1))).size > 1;
  return {
    ...model,
    scenes: [...model.scenes, ...bare.scenes.map((scene) => ({ ...scene, unitless: true }))].map((scene) => ({
      ...scene,
      firm: scene.firm && !isMixed,
    })),
  };
}
