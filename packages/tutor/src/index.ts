export { builtInTutor } from './tutors/builtInTutor';
export { modelTutor } from './tutors/modelTutor';
export { recheck, type Checked } from './tutors/recheck';
export type { Calculator, Maths, MathsFunction } from './working/calculator';
export { isSameReading, quotesFormula } from './working/sameReading';
export type { Pictures } from './working/task';
export { InvalidWork, workOf, type Work } from './working/work';
