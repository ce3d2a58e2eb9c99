import type { TutorReply } from '@whiteboard/contract';
import type { Picture } from '@whiteboard/contract/model';
import type { Calculator } from './calculator';
import type { Work } from './work';

export interface Pictures {
  /** The ink of each page that has any, by page id. */
  ink: Map<string, Picture>;
  photo?: Picture;
}

/** All that a tutor is given to answer one request. */
export interface TutorTask {
  maths: Calculator;
  work: Work;
  pictures: Pictures;
  answerKey?: string;
}

/** The reply, and the work as it was read and judged. */
export interface TutorResult {
  reply: TutorReply;
  work: Work;
}
