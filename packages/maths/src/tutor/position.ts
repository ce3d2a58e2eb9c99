import { secretOfProblem, statesAnswer, type Secret } from '../answers/revealsAnswer';
import { followWorking, type CheckedSection } from '../check/checkWorking';
import type { Working } from '../check/sections';
import { maths } from '../expr/print';
import { quotientOf } from '../expr/polynomial';
import { hasOp, isConstant, symbol } from '../expr/tree';
import { isSolved } from '../numeric/equations';
import { derivativeNamed } from '../read/notation';
import { printStatement } from '../read/printStatement';
import { lastSide, sidesOf, unknownsOf, type Statement } from '../read/statement';
import { arithmeticMove } from '../topics/algebra/arithmeticMoves';
import { moveFromLine } from '../topics/algebra/hints';
import { askedExpressions } from '../topics/core/givens';
import type { Move } from '../topics/core/move';
import { TOPICS, type TopicName } from '../topics/topics';
import { checkingMove, otherCasesMove } from './closingMoves';

/** Algebra is told apart further, and two topics go by the thing that they are about. */
export type Topic =
  | Exclude<TopicName, 'inequalities' | 'differentiation'>
  | 'equation'
  | 'inequality'
  | 'arithmetic'
  | 'formula'
  | 'derivative';

/** Where the student's work has got to, and what comes next. */
export interface Position {
  topic: Topic;
  move: Move;
  /** A sentence about the working so far, or nothing before there is any. */
  progress: string;
  secret: Secret;
}

function topicOf({ check: { setUp } }: CheckedSection): Topic | undefined {
  const { topic, rule, targets } = setUp.model;
  if (topic === 'inequalities') return 'inequality';
  if (topic === 'differentiation') return 'derivative';
  if (topic !== 'algebra') return topic;
  if (targets.length === 0) return undefined;
  if (rule === 'rewrite an expression')
    return askedExpressions(setUp.context).every(isConstant) ? 'arithmetic' : topic;
  return rule === 'rearrange a formula' ? 'formula' : rule === 'solve an equation' ? 'equation' : topic;
}

/** Whatever the topic, a line that has come down to plain algebra or arithmetic goes on as that. */
function plainMove(line: Statement, topic: Topic): Move | undefined {
  const [variable, other] = unknownsOf(line);
  const tail = lastSide(line.parts[0]);
  if (!variable)
    return hasOp(tail, 'unit', 'matrix', 'limit', 'integral', 'between') ? undefined : arithmeticMove(tail);
  const isAlgebraic = topic === 'equation' || sidesOf(line).every((side) => quotientOf(side, variable));
  return isAlgebraic && !other && !derivativeNamed(variable) && !line.lead ? moveFromLine(line) : undefined;
}

function moveFrom(
  section: CheckedSection,
  topic: Topic,
  reached: Statement | undefined,
  hasSlip: boolean,
): Move | undefined {
  const { context, model } = section.check.setUp;
  if (section.answer === 'right' && !hasSlip) return checkingMove(topic);
  const plain = reached && plainMove(reached, topic);
  if (plain) return plain;
  const isOneAnswer =
    reached &&
    isSolved(reached) &&
    (topic === 'equation' || topic === 'logarithms' || topic === 'trigonometry');
  if (
    isOneAnswer &&
    !hasSlip &&
    unknownsOf(reached)[0] === [...(model.scenes[0]?.cases?.[0]?.keys() ?? [])][0]
  )
    return otherCasesMove(maths(symbol(unknownsOf(reached)[0] ?? 'x')));
  const hints = model.topic && TOPICS[model.topic].hints;
  const place = { context, model, rule: model.rule ?? '' };
  return hints
    ? ((reached && hints({ ...place, reached, tail: lastSide(reached.parts[0]) })) ?? hints(place))
    : undefined;
}

/** With a problem in words, the student's own first equation is the problem to go on from. */
function fromOwnStart(working: Working, { check }: CheckedSection): Working | undefined {
  const last =
    check.chain.recent().find(({ source, assumed, aside }) => source !== 'problem' && !assumed && !aside) ??
    check.chain.recent()[0];
  let origin = last;
  while (origin?.parent) origin = origin.parent;
  if (!origin || origin.source === 'problem' || sidesOf(origin.written).some((side) => hasOp(side, 'unit')))
    return undefined;
  return { problem: printStatement(origin.written), lines: working.lines.slice(origin.source) };
}

/** Call it within a budget. */
export function positionOf(working: Working, mayRestart = true): Position | undefined {
  const { last: section } = followWorking(working);
  if (!section || section.check.setUp.context.otherAlgebra) return undefined;
  const topic = topicOf(section);
  const own =
    mayRestart && section.check.setUp.model.targets.length === 0 ? fromOwnStart(working, section) : undefined;
  const restarted = own && positionOf(own, false);
  if (restarted || !topic) return restarted;
  const { findings, setUp } = section.check;
  const slip = findings.findIndex(({ tainted }) => tainted);
  const sound = (slip < 0 ? findings : findings.slice(0, slip)).filter(
    ({ claim, traced, against }) =>
      claim &&
      !claim.assumed &&
      !claim.checking &&
      traced &&
      (against ?? unknownsOf(claim.readings[0]).length > 0),
  );
  const reached = sound.at(-1)?.claim?.readings[0];
  const move = moveFrom(section, topic, reached, slip >= 0);
  if (!move) return undefined;
  const secret = secretOfProblem(setUp);
  const place = reached && !statesAnswer(reached, secret) ? printStatement(reached) : undefined;
  const progress =
    slip >= 0
      ? `Something slips ${place ? `after ${place}` : 'in your working'}, so go back to there. `
      : place
        ? `You have reached ${place}. `
        : '';
  return { topic, move, progress, secret };
}
