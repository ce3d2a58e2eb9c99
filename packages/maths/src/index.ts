export { checkAnswer, verifyAnswerKey, type AnswerVerdict } from './answers/checkAnswer';
export { solveProblem, varyProblem } from './answers/practice';
export { revealsAnswer } from './answers/revealsAnswer';
export { checkWorking, type LineCheck, type WorkingCheck } from './check/checkWorking';
export type { Working, WorkingLine } from './check/sections';
export { explainConcept, type Explanation } from './tutor/explainConcept';
export { hintLadder, type HintLadder } from './tutor/hintLadder';
export type { Topic } from './tutor/position';
