import type { TutorReply } from '@whiteboard/contract';
import type { AskModel, Picture } from '@whiteboard/contract/model';
import type { Calculator } from './calculator';
import type { Work } from './work';

export interface Pictures {
  /** The ink of each page that has any, by page id. */
  ink: Map<string, Picture>;
  photo?: Picture;
}

/** All that the tutor is given to answer one request. */
export interface TutorTask {
  maths: Calculator;
  work: Work;
  /** Absent in a recheck, because pictures are never stored. */
  pictures?: Pictures;
  /** The book's answer, or a practice question's key. */
  answerKey?: string;
  /** Without one, the built-in tutor answers. */
  model?: { ask: AskModel; signal: AbortSignal };
}

/** The reply, and the work as it was read and judged. */
export interface TutorResult {
  reply: TutorReply;
  work: Work;
}
