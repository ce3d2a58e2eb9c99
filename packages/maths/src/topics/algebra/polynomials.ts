import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { complexRoots, fromComplex } from '../../expr/complexRoots';
import { evaluate } from '../../expr/evaluate';
import { fromPolynomial, polynomialOf } from '../../expr/polynomial';
import { mentions, node, num, partsOf, replace, symbol, type Expr } from '../../expr/tree';
import { solveAll } from '../../numeric/solveAll';
import { isIdentity } from '../../numeric/values';
import { equation, lastSide, residualOf } from '../../read/statement';
import { lettersOf } from '../core/equations';
import { equationsOf, expressionsOf, givensOf, valueOfWord } from '../core/givens';
import type { Assessment, Model, Said } from '../core/model';
import { called, quantityModel } from '../core/quantities';
import { anyOf, assertionsIn, equationTarget, OPEN, valueTarget, type Claimed } from '../core/targets';

const ROOT_NAMES = ['\\alpha', '\\beta', '\\gamma'];

/** "The roots of ... are α and β": whatever is asked is the same whichever root has which name. */
export function namedRoots(context: Context): Model | undefined {
  const [part, other] = givensOf(context).equations;
  const isNamed = /α|\\alpha/.test(context.source) && /β|\\beta/.test(context.source);
  if (
    !part ||
    other ||
    !/roots/i.test(context.prose) ||
    !(isNamed || /(?:sum|product) of (?:the|its) roots/i.test(context.ask))
  )
    return undefined;
  const [variable = '', second] = lettersOf([part]);
  const roots = second ? [] : complexRoots(residualOf(part), variable).map(fromComplex);
  if (roots.length < 2 || roots.length !== (polynomialOf(residualOf(part), variable)?.length ?? 0) - 1)
    return undefined;
  const formulas = new Formulas().with(
    Object.fromEntries(roots.map((root, at) => [ROOT_NAMES[at] ?? `r_${at}`, root])),
  );
  const model = quantityModel(context, formulas, [
    {
      asked: /sum of (?:the|its) roots/i,
      names: called('', 'sum(?: of (?:the )?roots)?'),
      value: node(
        're',
        roots.reduce((a, b) => node('add', a, b)),
      ),
    },
    {
      asked: /product of (?:the|its) roots/i,
      names: called('', 'product(?: of (?:the )?roots)?'),
      value: node(
        're',
        roots.reduce((a, b) => node('mul', a, b)),
      ),
    },
  ]);
  const swapped = new Formulas().with(
    Object.fromEntries(roots.toReversed().map((root, at) => [ROOT_NAMES[at] ?? `r_${at}`, root])),
  );
  const asksForEquation = /equation (?:whose|with)|new roots/i.test(context.ask);
  return {
    scenes: [
      ...model.scenes.map((scene) =>
        asksForEquation ? { ...scene, fixes: (name: string) => ROOT_NAMES.includes(name) } : scene,
      ),
      { formulas: swapped },
    ],
    targets: asksForEquation ? [] : model.targets,
  };
}

export function division(context: Context): Model | undefined {
  const [dividend, divisor, more] = /divid|quotient/i.test(context.ask) ? expressionsOf(context) : [];
  const [rest, by] = [dividend, divisor].map((expr) => expr && polynomialOf(expr, 'x'));
  if (!dividend || !divisor || more || !rest || !by || by.length < 2 || rest.length <= by.length)
    return undefined;
  const quotient: number[] = [];
  for (let shift = rest.length - by.length; shift >= 0; shift--) {
    const factor = (rest[shift + by.length - 1] ?? 0) / (by.at(-1) ?? 1);
    quotient[shift] = factor;
    by.forEach((coefficient, at) => (rest[shift + at] = (rest[shift + at] ?? 0) - factor * coefficient));
  }
  const [whole, left] = [quotient, rest.slice(0, by.length - 1)].map((polynomial) =>
    fromPolynomial(polynomial, 'x'),
  ) as [Expr, Expr];
  const model = quantityModel(context, new Formulas('x'), [
    { names: called('Q q', 'quotient'), value: whole, sure: true },
    { names: called('R r', 'remainder'), value: left, sure: true },
  ]);
  const statesIt = (working: readonly Said[]): Assessment => {
    const holds = (value: Expr, said: Claimed): boolean =>
      partsOf(lastSide(said.claim.readings[0].parts[0])).some(
        (part) => isIdentity(part, value) || isIdentity(node('neg', part), value),
      ) || isIdentity(value, num(0));
    const last = assertionsIn(working).at(-1);
    const isShown = [whole, left].every((value) =>
      assertionsIn(working).some((said) => (said.traced || said.sound) && holds(value, said)),
    );
    return last && isShown && (last.traced || last.sound) ? { state: 'met', by: [last] } : OPEN;
  };
  return {
    scenes: model.scenes,
    targets: [
      anyOf(
        { assess: statesIt },
        valueTarget(node('div', dividend, divisor), { form: (answer) => answer.op !== 'div' }),
      ),
    ],
  };
}

/** "y is inversely proportional to x², and y = 5 when x = 2. Find y when x = 4." */
export function proportion(context: Context): Model | undefined {
  const [, name = '', inversely, power, letter = ''] =
    /\b([a-zA-Z]) (?:is|varies) (inversely )?(?:directly )?(?:proportional to|as|with) (?:the (square root|square|cube) of )?(⟨\d+⟩|[a-zA-Z]\b)/.exec(
      context.prose,
    ) ?? [];
  const written = valueOfWord(letter, context) ?? symbol(letter);
  const base = power ? node('pow', written, exact({ square: 2, cube: 3 }[power] ?? 0.5)) : written;
  const law = equation(symbol(name), node(inversely ? 'div' : 'mul', symbol('k'), base));
  const [first, second, third, more] = equationsOf(context);
  const constant =
    name && first && second && !more && !/jointly|and inversely/.test(context.prose)
      ? solveAll([law, first, second]).cases[0]?.get('k')
      : undefined;
  if (!constant) return undefined;
  const fitted = equation(law.sides[0], replace(lastSide(law), 'k', constant));
  const cases = third
    ? solveAll([fitted, third]).cases.filter((one) => [...one.values()].every((value) => evaluate(value) > 0))
    : [];
  const [asked] = lettersOf([fitted]).filter((one) => !third || !mentions(third.sides[0], one));
  const formulas = new Formulas().define('k', constant);
  return {
    scenes: [{ formulas, cases }, { formulas: formulas.with({ [name]: lastSide(fitted) }) }],
    targets:
      third && asked && cases[0]
        ? [valueTarget(cases[0].get(asked) ?? constant)]
        : /formula|equation|in terms of/i.test(context.ask) && !third
          ? [equationTarget(fitted)]
          : [],
  };
}
