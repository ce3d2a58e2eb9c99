import { describe, expect, it } from 'vitest';
import { solveProblem, varyProblem } from '../answers/practice';
import { setUpProblem } from '../check/setUp';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { TOPICS } from './topics';

const ruleFor = (problem: string) =>
  withinBudget(MATHS_LIMITS.workPerCall, () => setUpProblem(problem).model.rule);

describe.each(Object.entries(TOPICS))('%s', (_topic, { rules }) => {
  it.each(rules)('$name reads its example', ({ name, example: [problem, key] }) => {
    expect(ruleFor(problem)).toBe(name);
    if (key) expect(solveProblem(problem)).toBe(key);
  });
});

it('makes like problems of the same rule', () => {
  const examples = Object.values(TOPICS).flatMap(
    ({ rules }) => rules.find(({ example }) => example[1]) ?? [],
  );
  const varied = examples.map(({ example }) => ruleFor(varyProblem(example[0], 1)?.prompt ?? ''));
  expect(varied).toEqual(examples.map(({ name }) => name));
}, 60_000);
