import type { Engine, Refusal } from '@whiteboard/contract';

const REFUSALS = {
  photoNeedsModel: {
    reason: 'needs_model',
    refusal: 'The built-in tutor cannot read photos. Type the problem and your working, and ask again.',
  },
  topicNeedsModel: {
    reason: 'needs_model',
    refusal:
      'This problem needs an AI model, and this server has none. The built-in tutor has no hint or lesson that fits it.',
  },
  stepsNeedModel: {
    reason: 'needs_model',
    refusal:
      'Calculation could not decide these steps. Judging them needs an AI model, and this server has none.',
  },
  illegible: {
    reason: 'cannot_read_ink',
    refusal: 'I could not read the writing on this page. Type each line, or write it a little larger.',
  },
  noWorking: {
    reason: 'nothing_to_check',
    refusal: 'There is no working to check yet. Write a step or two, or ask for a hint.',
  },
  noProblem: {
    reason: 'nothing_to_check',
    refusal: 'There is nothing to go on yet. Type the problem or write it on the page, and ask again.',
  },
  undecided: {
    reason: 'nothing_to_check',
    refusal: 'I could not judge this working with any confidence. Add a step or two, and ask again.',
  },
  nothingNew: {
    reason: 'cannot_read_ink',
    refusal:
      'I could not read what you have added since the last check. Type it, or write it a little larger.',
  },
  sameLesson: {
    reason: 'needs_model',
    refusal:
      'The built-in tutor has nothing to add to its lesson above, so this is free. Going further needs an AI model.',
  },
  sameHint: {
    reason: 'nothing_to_check',
    refusal: 'I have nothing to add to the last hint, so this is free. Try that step, then ask again.',
  },
  declined: { reason: 'declined', refusal: 'The AI model declined to help with this request.' },
  wouldGiveAnswer: {
    reason: 'declined',
    refusal:
      'I could not find a way to help without giving the answer away. Try the next step, then check it.',
  },
} as const satisfies Record<string, Refusal>;

export const refusalOf = (cause: keyof typeof REFUSALS, engine: Engine): Refusal => ({
  ...REFUSALS[cause],
  engine,
});
