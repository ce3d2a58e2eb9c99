import type { Context } from '../../context/context';
import { within } from '../../expr/tree';
import { truthOf } from '../../numeric/inequalities';
import { FOLLOWS } from '../../numeric/outcome';
import { easyPoints, genericPoints, mirrored } from '../../numeric/samples';
import { isInequality, unknownsOf } from '../../read/statement';
import { goalOf } from '../core/givens';
import type { Assessment, Judge, Model, Said } from '../core/model';
import { assertionsIn, OPEN } from '../core/targets';

/** Every line of such a proof holds throughout the domain, whichever way the argument runs. */
export function inequalityProof(context: Context): Model | undefined {
  const goal = goalOf(context)?.statement;
  const letters = goal ? unknownsOf(goal) : [];
  if (!goal || !isInequality(goal) || letters.length === 0 || /induction/i.test(context.prose))
    return undefined;
  const isSigned =
    /all real|any real|every real/i.test(context.prose) && Object.keys(context.domains).length === 0;
  const positive = [...easyPoints(letters, context.domains), ...genericPoints(letters, context.domains)];
  const points = [...positive, ...(isSigned ? positive.map(mirrored) : [])].filter((point) =>
    context.conditions.every((one) => truthOf(one, point) !== false),
  );
  if (context.stated.length > 1 || !points.every((point) => truthOf(goal, point))) return undefined;
  const judge: Judge = ({ readings: [statement] }) => {
    const isOwn = isInequality(statement) && !statement.lead && within(unknownsOf(statement), letters);
    return isOwn && points.every((point) => truthOf(statement, point)) ? FOLLOWS : undefined;
  };
  const assess = (working: readonly Said[]): Assessment => {
    const steps = assertionsIn(working);
    const last = steps.at(-1);
    return last &&
      steps.length > 1 &&
      steps.every(({ traced, sound }) => traced || sound) &&
      isInequality(last.claim.readings[0])
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  return { scenes: [], targets: [{ assess }], judge, subject: goal.parts[0].sides[0] };
}
