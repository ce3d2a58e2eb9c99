import { searchWordsOf, toReadable } from '@whiteboard/maths/typed';
import type { Tasks } from '../../lib/tasks';
import { dropReadingsExcept } from '../../storage/lineReadings';
import { nextUnreadPage, savePageWords, type UnreadPage } from '../../storage/pageSearch';
import type { OpenNotebooks } from '../notebook/openNotebooks';
import { pageWordsChanged } from '../sessions/queries';
import type { Handwriting } from './handwriting';
import { nextTurn, type Pace } from './pace';
import { inkKey, MOST_STROKES_READ, writingOf, type WorkingLine } from './workingLines';

/** A misread line is still found by what it says, if that is among its first readings. */
const READINGS_SEARCHED = 3;
/** The first page is drawn before the weights are loaded. */
const AFTER_START_MS = 2000;
/** One stage of grouping more would be felt if the pen came down in it, so a fuller page waits for its notebook to close. */
const MOST_STROKES_WHILE_OPEN = 1500;

/** Each in both spellings, so that "θ" and "theta" find the same line. */
function wordsOf({ text, reading }: WorkingLine): string[] {
  const texts = text.trim()
    ? [text]
    : (reading?.readings.slice(0, READINGS_SEARCHED).map(({ latex }) => latex) ?? []);
  return texts.flatMap((each) => [each, toReadable(each)]).flatMap(searchWordsOf);
}

/**
 * In the pauses of writing, reads each page that has changed, the latest first. Its lines are then ready for the
 * tutor, and its words for search.
 */
export class BackgroundReading {
  private running: Promise<void> | undefined;
  private wanted = false;

  constructor(
    private readonly tasks: Tasks,
    private readonly notebooks: OpenNotebooks,
    private readonly handwriting: Handwriting,
  ) {}

  /** Reads what is unread soon, and after every later change. Returns a way to stop. */
  start(): () => void {
    const stopping = new AbortController();
    const catchUp = (): void => void this.catchUp(stopping.signal);
    this.notebooks.onSettled = this.handwriting.onAnswered = catchUp;
    const first = setTimeout(catchUp, AFTER_START_MS);
    return () => {
      clearTimeout(first);
      this.notebooks.onSettled = this.handwriting.onAnswered = undefined;
      stopping.abort();
    };
  }

  /** Never rejects: a page that fails stays unread, for the next time. */
  catchUp(cancel?: AbortSignal): Promise<void> {
    this.wanted = true;
    this.running ??= this.tasks
      .run(async (signal) => {
        while (this.wanted) {
          this.wanted = false;
          await this.readAll(this.handwriting.inPauses(signal));
        }
      }, cancel)
      .catch(() => undefined)
      .finally(() => (this.running = undefined));
    return this.running;
  }

  private async readAll(pace: Pace) {
    await nextTurn(pace);
    // Also with nothing to read yet: a browser may be offline by the time there is.
    await this.handwriting.loadReader();
    const skipped: string[] = [];
    for (let page; (page = await nextUnreadPage(skipped)); await nextTurn(pace)) {
      if (!(await this.read(page, pace).catch(() => false))) skipped.push(page.id);
      void pageWordsChanged();
    }
  }

  /** False when the page has to be read again. */
  private async read(page: UnreadPage, pace: Pace): Promise<boolean> {
    const { id, sessionId, strokeCount } = page;
    const isTooFull = strokeCount > MOST_STROKES_READ;
    if (!isTooFull && strokeCount > MOST_STROKES_WHILE_OPEN && this.notebooks.isOpen(sessionId)) return false;
    const strokes = isTooFull ? [] : await this.notebooks.strokesOf(sessionId, id);
    const lines = await this.handwriting.readPage({ id, sessionId, strokes }, pace);
    const isWhole = strokes.length === 0 || !this.handwriting.status.getState().failed;
    const written = lines.map(writingOf).filter((writing) => writing.length > 0);
    await dropReadingsExcept(
      id,
      written.map((writing) => inkKey(writing)),
    );
    await savePageWords(page, [...new Set(lines.flatMap(wordsOf))], isWhole);
    return isWhole;
  }
}
