import { ratioOf } from './build';
import { evaluate } from './evaluate';
import { contains, factorsOf, isConstant, isPlainValue, keyOf, termsOf, type Expr } from './tree';

const isRational = (expr: Expr): boolean =>
  isConstant(expr) && !contains(expr, ({ op }) => op === 'unit') && ratioOf(evaluate(expr)) !== undefined;

function isReduced(expr: Expr): boolean {
  if (expr.op === 'neg') return isReduced(expr.args[0]);
  if (expr.op !== 'div') return isPlainValue(expr);
  const below = Math.abs(evaluate(expr.args[1] ?? expr));
  return isPlainValue(expr) && below !== 1 && ratioOf(evaluate(expr))?.[1] === below;
}

/** A term without its numeric factors, so that like terms have the same key. */
function kindOfTerm(term: Expr): string {
  if (term.op === 'neg') return kindOfTerm(term.args[0]);
  return factorsOf(term)
    .filter((factor) => !isRational(factor))
    .map(keyOf)
    .sort()
    .join();
}

/** Whether no arithmetic is left to do, no like terms are left to collect, and no sum has a bracket to multiply out. */
export function isSimplified(expr: Expr): boolean {
  if (isRational(expr)) return isReduced(expr);
  return !contains(expr, (part) => {
    if (part.op === 'mul' && factorsOf(part).filter(isRational).length > 1) return true;
    if ('args' in part && isRational(part)) return !isPlainValue(part);
    const terms = termsOf(part);
    const multipliesSum = (term: Expr): boolean =>
      term.op === 'neg'
        ? termsOf(term.args[0]).length > 1 || multipliesSum(term.args[0])
        : term.op === 'mul' && factorsOf(term).some((factor) => termsOf(factor).length > 1);
    return (
      terms.length > 1 && (new Set(terms.map(kindOfTerm)).size < terms.length || terms.some(multipliesSum))
    );
  });
}
