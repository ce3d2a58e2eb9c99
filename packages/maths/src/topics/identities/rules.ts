import type { Context } from '../../context/context';
import { isConstant, variablesOf } from '../../expr/tree';
import { isIdentity } from '../../numeric/values';
import { equation } from '../../read/statement';
import { definitionsOf, givensOf } from '../core/givens';
import type { Model, Rule } from '../core/model';
import { goalPart, goalTarget } from './goal';
import { inequalityProof } from './inequalityProof';
import { induction, property } from './proofs';

function identity(context: Context): Model | undefined {
  const [written, other] = goalPart(context)?.sides ?? [];
  const curves = definitionsOf(context).filter(({ value, parameter }) => !parameter && !isConstant(value));
  const given = givensOf(
    context,
    curves.length > 0
      ? variablesOf(...curves.map(({ value }) => value)).find((name) => /^[xt]$/.test(name))
      : undefined,
  ).formulas.with(Object.fromEntries(curves.map(({ name, value }) => [name, value])));
  if (!written || !other || /induction/i.test(context.prose)) return undefined;
  const [left, right] = [given.expand(written), given.expand(other)];
  if (!isIdentity(left, right, context.domains)) return undefined;
  const formulas = given.with({ LHS: left, RHS: right });
  return {
    scenes: [{ formulas, fixes: formulas.has }],
    targets: [goalTarget(equation(written, other), written)],
    subject: written,
  };
}

export const IDENTITY_RULES: Rule[] = [
  {
    name: 'induction',
    example: ['Prove by induction that 1 + 2 + ... + n = n(n + 1)/2'],
    read: induction,
  },
  { name: 'inequality proof', example: ['Show that x^2 + 4 ≥ 4x for all real x'], read: inequalityProof },
  { name: 'property', example: ['Show that (2n + 3)^2 - (2n - 3)^2 is a multiple of 8'], read: property },
  { name: 'identity', example: ['Show that (x + 1)^2 - 1 = x(x + 2)'], read: identity },
];
