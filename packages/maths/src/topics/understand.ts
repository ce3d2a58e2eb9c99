import type { Context } from '../context/context';
import { isStory } from '../context/story';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { firstOf } from './core/constants';
import type { Model } from './core/model';
import { goalPart, goalTarget } from './identities/goal';
import { conversionJudge } from './quantities/conversions';
import { miscopyJudge } from './quantities/rules';
import { TOPICS, type TopicName } from './topics';

export interface Understanding extends Model {
  topic?: TopicName;
  /** The name of the rule that read the problem. */
  rule?: string;
  /** The problem may have been misunderstood, so the model confirms and never refutes. */
  unsure?: boolean;
}

const ALL_RULES = Object.entries(TOPICS).flatMap(([topic, { rules }]) =>
  rules.map((rule) => ({ ...rule, topic: topic as TopicName })),
);
const RULES = [...ALL_RULES.filter(({ early }) => early), ...ALL_RULES.filter(({ early }) => !early)];

function firstReading(context: Context): Understanding | undefined {
  for (const { topic, name, read, byKeyword } of RULES) {
    const model = read(context);
    if (model)
      return {
        ...model,
        topic,
        rule: name,
        unsure: context.doubtful || (byKeyword && isStory(context.prose)),
      };
  }
  return undefined;
}

/** What the first rule that knows the problem makes of it. With none, the model is empty and judges nothing. */
export function understand(context: Context): Understanding {
  const isEmpty = context.otherAlgebra || context.source.trim() === '';
  const model = (isEmpty
    ? undefined
    : withinBudget(MATHS_LIMITS.workPerLine, () => firstReading(context))) ?? { scenes: [], targets: [] };
  const goal =
    context.task === 'prove' &&
    model.topic !== 'identities' &&
    model.rule !== 'verify a solution' &&
    !/\b(?:find|solve|state|determine|calculate|factori[sz]e)\b/i.test(context.ask);
  const shown = goal ? goalPart(context) : undefined;
  const miscopies = context.direct ? undefined : miscopyJudge(context);
  return {
    ...model,
    targets: shown ? [goalTarget(shown)] : goal ? [] : model.targets,
    judge: firstOf(
      model.judge,
      miscopies,
      context.quantities.length > 0 ? conversionJudge(context) : undefined,
    ),
  };
}
