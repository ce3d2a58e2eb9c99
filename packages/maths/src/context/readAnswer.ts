import { hasOp, isConstant, type Expr } from '../expr/tree';
import { MATHS_LIMITS } from '../limits';
import { notationFor, readLine, write, type Claim } from '../read/line';
import { readProblemText } from './problemText';
import { isEquation, isInequality, lastSide, subjectOf, type Statement } from '../read/statement';

export function claimsIn(text: string): Claim[] | undefined {
  const written = write(text);
  return readLine(written, notationFor([written]));
}

export interface Answer {
  statements: Statement[];
  /** It was picked out of prose, which may have meant something else by it. */
  unsure: boolean;
}

const WORDY = /[A-Za-z]{2,} [A-Za-z]{2,} [A-Za-z]{2,}/;

/** An answer or an answer key, which may be bare maths or a sentence that ends in maths. */
export function readAnswer(text: string): Answer | undefined {
  if (text.length > MATHS_LIMITS.textLength) return undefined;
  const plain = text.replace(/\\[()[\]]|\*\*|(?<!\\)\$/g, '').trim();
  const claims = WORDY.test(plain) ? undefined : claimsIn(plain)?.filter(({ assumed }) => !assumed);
  if (claims?.length) {
    return {
      statements: claims.map(({ readings }) => readings[0]),
      unsure: claims.some(({ unsure }) => Boolean(unsure)),
    };
  }
  const last = readProblemText(text).maths.at(-1);
  const picked = last && readLine(last, notationFor([last]));
  return picked?.length ? { statements: picked.map(({ readings }) => readings[0]), unsure: true } : undefined;
}

export interface Item {
  name?: string;
  value: Expr;
}

/** The values that statements give, with their letters. None for an inequality or an unsolved equation. */
export function itemsOf(statements: readonly Statement[]): Item[] {
  return statements
    .filter((statement) => !isInequality(statement))
    .flatMap((statement) =>
      statement.parts.flatMap((part): Item[] => {
        const [first] = part.sides;
        const subject = subjectOf(part);
        if (subject) return [subject];
        const isWorkedOut = !isEquation(statement) || first.op === 'call' || !hasFreeLetters(first);
        return isWorkedOut ? [{ value: lastSide(part) }] : [];
      }),
    );
}

const hasFreeLetters = (expr: Expr): boolean => !isConstant(expr) && !hasOp(expr, 'derivative', 'integral');
