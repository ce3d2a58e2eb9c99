import { complexAt } from '../expr/complexRoots';
import { evaluate, type Point } from '../expr/evaluate';
import { maths, printName, printValue } from '../expr/print';
import { printDimensions, type Dimensions } from '../expr/units';
import type { Evidence } from '../numeric/evidence';
import type { Outcome } from '../numeric/outcome';
import { printPart } from '../read/printStatement';
import { lastSide, type Part, type Relation } from '../read/statement';
import { differentNumber } from './numbers';
import { printComplex, shown, shownApart, shownPoint, sidesAt, type Names } from './values';

const COMPARISONS: Partial<Record<Relation, string>> = {
  '<': 'less than',
  '>': 'greater than',
  '\\le': 'at most',
  '\\ge': 'at least',
};

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const where = (point: Point): string => (Object.keys(point).length > 0 ? `at ${shownPoint(point)}, ` : '');
const units = (dimensions: Dimensions): string => maths(printDimensions(dimensions));
const all = (equations: readonly Part[]): string => equations.map(printPart).join(' and ');

function withValues({ sides, relations }: Part, point: Point): string {
  return maths(
    sides.map((side, at) => `${printValue(evaluate(side, point))} ${relations[at] ?? ''} `).join(''),
  );
}

/** Does not name the lost solution, which is part of the answer. */
function lostRoot(kept: number[], lost: number[], { here, above }: Names): string {
  if (kept.length === 0) return `${above} has a real solution, but no real value makes ${here} true.`;
  const [first = 0] = lost;
  const [one = 0] = kept;
  const size = first * one < 0 ? (first < 0 ? 'negative' : 'positive') : first < one ? 'smaller' : 'larger';
  const cause =
    first === 0
      ? 'One has been lost. Dividing by something that can be zero does that.'
      : `A ${size} one has been lost. Look for a second sign, factor or case.`;
  return `${above} has ${kept.length + lost.length} solutions, but ${here} keeps only ${kept.length}. ${cause}`;
}

function sentenceFor(evidence: Evidence, names: Names): string {
  const { here, above } = names;
  switch (evidence.rule) {
    case 'different values': {
      const [own, other] = shownApart(evidence.here, evidence.above);
      return `${where(evidence.point)}${here} gives ${own}, but ${above} gives ${other}.`;
    }
    case 'different slopes': {
      const [own, other] = shownApart(evidence.here, evidence.above);
      const source = evidence.integrand ? `the integrand in ${above}` : `that of ${above}`;
      return `Differentiate to check. ${capitalised(where(evidence.point) || 'here, ')}the derivative of ${here} is ${own}, but ${source} is ${other}.`;
    }
    case 'different number':
      return differentNumber(evidence.before, evidence.after, names);
    case 'different complex number': {
      const { part } = evidence;
      return `the ${part === 'real' || part === 'imaginary' ? `${part} part` : part} of ${here} is not that of ${above}.`;
    }
    case 'different entry': {
      const { row, column } = evidence;
      const entry = column ? `the entry in row ${row}, column ${column}` : `component ${row}`;
      return `${entry} of ${here} does not agree with ${above}.`;
    }
    case 'divides by zero':
      return `${here} divides by zero, but ${above} does not.`;
    case 'adds unlike units':
      return `${names[evidence.where]} adds quantities whose units measure different things, so it has no single value.`;
    case 'unlike units':
      return `The units do not match. In base units ${here} is in ${units(evidence.here)}, but ${above} is in ${units(evidence.above)}.`;
    case 'unbalanced units':
      return `The units do not match. With this value, the left side of ${above} is in ${units(evidence.left)} and its right side is in ${units(evidence.right)}.`;
    case 'stray root': {
      const { point, equation, boundary } = evidence;
      const fails = boundary ? `the two sides of ${above} are not equal` : `${above} is not`;
      return `${where(point)}${here} is true but ${fails}${equation ? `: ${sidesAt(equation, point)}` : ''}.`;
    }
    case 'stray complex root': {
      const { variable, root, equation } = evidence;
      const [left, right] = (equation ? [equation.sides[0], lastSide(equation)] : []).map((side) =>
        maths(printComplex(complexAt(side, variable, root))),
      );
      const sides = equation ? `: its left side is ${left} and its right side is ${right}` : '';
      return `At ${maths(`${printName(variable)} = ${printComplex(root)}`)}, ${here} is true but ${above} is not${sides}.`;
    }
    case 'lost root':
      return lostRoot(evidence.kept, evidence.lost, names);
    case 'lost complex root':
      return `${above} has complex solutions that ${here} leaves out.`;
    case 'lost periodic root':
      return `${above} has solutions that ${here} leaves out. Sketch it over the whole range and count them.`;
    case 'always true':
      return `${here} is always true, but the two sides of ${above} differ whatever the value.`;
    case 'formula misfit':
      return `With ${shownPoint(evidence.point)}, ${above} is true but ${here} is not: ${sidesAt(evidence.equation, evidence.point)}.`;
    case 'different range': {
      const { point, holdsAbove, inequality } = evidence;
      const [holding, failing] = holdsAbove ? [above, here] : [here, above];
      const reads = inequality ? ` There ${above} reads ${withValues(inequality, point)}.` : '';
      return `${where(point)}${holding} is true but ${failing} is not.${holdsAbove === undefined ? ` There ${above} has no value.` : reads}`;
    }
    case 'system misfit': {
      const { kept, broken } = evidence;
      return broken
        ? `Together with ${all(kept)}, ${here} gives ${shownPoint(broken.point)}. That does not fit ${printPart(broken.equation)}: ${sidesAt(broken.equation, broken.point)}.`
        : `No values fit both ${here} and ${all(kept)}.`;
    }
    case 'false comparison':
      return `${shown(evidence.left)} is not ${COMPARISONS[evidence.relation]} ${shown(evidence.right)}.`;
    case 'broken identity':
      return `${above} is true for every value, but ${here} is not. ${capitalised(sentenceFor(evidence.shownBy, { above: 'its left side', here: 'the right side here' }))}`;
    case 'miscopied value':
      return `the problem gives ${maths(evidence.given)}, but ${here} has ${maths(evidence.written)}.`;
    case 'does not fit':
      return `no solution of ${evidence.subject} makes ${here} true.`;
    case 'differs from the problem':
      return `worked out from the problem, ${evidence.subject} is not what ${here} says.`;
    case 'excluded value':
      return `${shownPoint({ [evidence.variable]: evidence.value })} does not fit the problem. Try it in the original equation and against its conditions.`;
    case 'unconverted unit':
      return `${here} uses a number in the unit that it was given in, and that does not go with the unit of the result. Convert it first.`;
    case 'incomplete answer':
      return `the problem has more solutions than ${here} gives. Look for another sign, factor, case or turn.`;
    case 'fails on substitution':
      return evidence.condition
        ? `${here} does not meet the initial condition. Put the starting value in and compare.`
        : `put back into the differential equation, ${here} does not make its two sides equal.`;
  }
}

/** Markdown that holds neither the fix nor the answer. `above` names what the line was held to. */
export function counterexampleOf(
  { evidence, within }: Outcome & { verdict: 'wrong' },
  above: string,
): string {
  const names = within?.left
    ? { above: maths(within.left), here: 'what follows it' }
    : within
      ? { above: 'the left side', here: 'the right side' }
      : { above, here: 'this line' };
  return capitalised(sentenceFor(evidence, names));
}
