export { following, isLike, mayRepeat, refusalOfRepeat, type Answered } from './tutors/repeats';
export { feedbackSaying, tutor, tutorAgain } from './tutors/tutor';
export type { Calculator, Maths, MathsFunction } from './working/calculator';
export { withCorrections } from './working/corrections';
export { isSameReading, quotesFormula } from './working/sameReading';
export type { Pictures, TutorTask } from './working/task';
export { needsAdvice, type Work } from './working/work';
export { earlierLinesOf, InvalidWork, workOf } from './working/workOf';
