import {
  checksWorking,
  type HintLevel,
  type LineRole,
  type Subject,
  type ThreadTurn,
  type TutorMode,
} from '@whiteboard/contract';

/** What the model thinks of a line. */
export interface Opinion {
  verdict: 'follows' | 'wrong' | 'wrong_setup' | 'unsure';
  note: string;
}

export interface WorkLine {
  pageId: string;
  /** The page's number in the notebook. Unknown for an earlier line that was sent as bare text. */
  page?: number;
  id: number;
  /** On a page before those that were asked about. It is context: never marked, read again or asked about. */
  earlier?: true;
  /**
   * `typed` is the student's own word, `agreed` is what two readers both found, and `read` has one reader
   * behind it. `unread` is ink that nobody has read, or whose `text` is only a guess.
   */
  source: 'typed' | 'agreed' | 'read' | 'unread';
  text: string;
  /** The device's own estimate, when `text` is its reading. */
  confidence?: number;
  role?: LineRole;
  ignored?: boolean;
  focus?: boolean;
  /** A second reading that differed from `text`. */
  otherReading?: string;
  opinion?: Opinion;
}

export interface WorkPage {
  pageId: string;
  number: number;
  /** Whether the app numbered this page's lines. If not, there is nothing to put a mark on. */
  numbered: boolean;
}

/** Facts that a model found in the problem, as maths in text, for the checker to run with. */
export interface ModelContext {
  conditions: string[];
  values: string[];
  angleUnit?: 'degrees' | 'radians';
}

/** What came of consulting the model, apart from its opinions on single lines. */
export interface Advice {
  /** Empty when all that it wrote gave the answer away. */
  text: string;
  context?: ModelContext;
  /** A line has been corrected since. */
  outdated?: true;
}

/** A request as far as it has been read and judged, without its pictures. It is all that a recheck needs. */
export interface Work {
  mode: TutorMode;
  hintLevel: HintLevel;
  subject?: Subject;
  problem?: string;
  /** The model's copy of a photographed problem. Nobody has confirmed it, so only the model sees it. */
  photoText?: string;
  ask?: string;
  thread?: ThreadTurn[];
  questionId?: string;
  /** The book's answer, as the student entered it. */
  answerKey?: string;
  /** The hint that the student was given last, for the model to go beyond. */
  lastHint?: string;
  pages: WorkPage[];
  /** In reading order, page after page, from the earlier pages on. */
  lines: WorkLine[];
  advice?: Advice;
}

/** Below this confidence, a reading by the device alone earns no mark until the student confirms it. */
const SURE_CONFIDENCE = 0.5;

export const isChecking = ({ mode }: Work): boolean => checksWorking(mode);

export const ownLines = ({ lines }: Work): WorkLine[] => lines.filter((line) => !line.earlier);

/** Whether the line is part of the work at all. */
export const counts = (line: WorkLine): boolean => !line.ignored && line.role !== 'crossed_out';

export const isReadable = (line: WorkLine): boolean => counts(line) && line.source !== 'unread';

export const isMaths = ({ role = 'working' }: WorkLine): boolean => role === 'working' || role === 'side';

/** Whether the line could hold a step that nobody has seen. */
export const isUnread = (line: WorkLine): boolean =>
  counts(line) && line.source === 'unread' && isMaths(line);

/** Whether the text is certain enough to ring. A diagram's text is a description, which nobody can confirm. */
export const isConfirmed = ({ source, role }: WorkLine): boolean =>
  source === 'typed' || source === 'agreed' || role === 'diagram';

/** Whether the text is too uncertain even to tick. */
export const isDoubtful = (line: WorkLine): boolean =>
  counts(line) &&
  line.source === 'read' &&
  (line.otherReading !== undefined || (line.confidence ?? 1) < SURE_CONFIDENCE);

export const needsAdvice = ({ advice }: Work): boolean => !advice || !!advice.outdated;
