import { LIMITS } from '@whiteboard/contract';
import {
  loadReader,
  samplesOf,
  type LineReading,
  type Reader,
  type Reading,
  type ReadingContext,
  type SymbolSample,
} from '@whiteboard/handwriting';
import { fnv1a, type Stroke } from '@whiteboard/ink';
import { createStore } from 'zustand';
import type { Tasks } from '../../lib/tasks';
import { cacheReading, readCachedReadings } from '../../storage/lineReadings';
import { readSession } from '../../storage/sessions';
import { listSamples, saveSamples } from '../../storage/symbolSamples';
import { listTypedTexts, readTypedLines, saveTypedLine, type TypedLine } from '../../storage/typedLines';
import type { PenWatch } from '../notebook/penWatch';
import { inSlices, type Pace } from './pace';
import {
  inkKey,
  withoutRewritten,
  workingLinesOf,
  writingOf,
  type LineInk,
  type WorkingLine,
} from './workingLines';

/** Longer than the gap between two symbols, and shorter than the wait before an autosave. */
const PAUSE_MS = 700;
/** While the student waits, this is all the time that goes into reading lines again with newer context. */
const REREAD_MS = 300;
/** Newer context would hardly change a reading as sure as this. */
const SETTLED_CONFIDENCE = 0.95;
const MOST_CONFIRMED_LINES = 40;

export interface PageInk {
  sessionId: string;
  id: string;
  strokes: readonly Stroke[];
}

/** The student's word on a line. `reading` is there when they picked it from the reader's, with its symbols. */
export type LineAnswer = TypedLine & LineInk & { reading?: Reading };

export interface ReaderStatus {
  /** The weights did not load. The next request tries again. */
  failed: boolean;
  /** While the student waits for lines to be read. */
  progress?: { line: number; of: number };
}

const needsReading = ({ kind, strokes, text, ignored }: WorkingLine): boolean =>
  kind === 'writing' && strokes.length > 0 && !text.trim() && !ignored;

/** Reads the student's ink on the device: never while the pen is down, in slices, and each line once. */
export class Handwriting {
  readonly status = createStore<ReaderStatus>(() => ({ failed: false }));
  /** Called when the student has typed or confirmed a line. */
  onAnswered: (() => void) | undefined;
  private reader: Promise<Reader | undefined> | undefined;
  private samples: SymbolSample[] | undefined;
  private awaited = 0;

  constructor(
    private readonly tasks: Tasks,
    private readonly pen: PenWatch,
  ) {}

  /** Undefined when the weights do not load, which `status` then says. */
  async loadReader(): Promise<Reader | undefined> {
    this.reader ??= loadReader().catch(() => (this.reader = undefined));
    const reader = await this.reader;
    this.status.setState({ failed: !reader });
    return reader;
  }

  /** The pace of work that nobody is waiting for. */
  inPauses(signal: AbortSignal): Pace {
    return { signal, isAwaited: false, mayWork: () => this.awaited === 0 && this.pen.hasRestedFor(PAUSE_MS) };
  }

  /** A page's lines with their readings, for a student who is waiting. */
  readNow(page: PageInk): Promise<WorkingLine[]> {
    return this.whileAwaited((pace) => this.readPage(page, pace).then(withoutRewritten));
  }

  /** Reads one line as maths, whatever it was taken for. */
  readLineNow(page: Omit<PageInk, 'strokes'>, line: LineInk): Promise<LineReading | undefined> {
    return this.whileAwaited(async (pace) => {
      const whole = writingOf(line);
      if (whole.length === 0) return undefined;
      const cached = (await readCachedReadings(page.id)).get(inkKey(whole));
      if (cached?.reading.kind === 'maths') return cached.reading;
      const [reader, context] = await Promise.all([this.loadReader(), this.contextOf(page.sessionId)]);
      return reader && inSlices(reader.read(whole, { ...context, asMaths: true }), pace);
    });
  }

  /** A page with more lines than a request can carry is left unread. */
  async readPage(page: PageInk, pace: Pace): Promise<WorkingLine[]> {
    const typed = await readTypedLines(page.id);
    const lines = await inSlices(workingLinesOf(page.strokes, typed), pace);
    const toRead = lines.length > LIMITS.linesPerPage ? [] : lines.filter(needsReading);
    if (toRead.length === 0) return lines;

    const { isAwaited } = pace;
    const [reader, cache, context] = await Promise.all([
      this.loadReader(),
      readCachedReadings(page.id),
      this.contextOf(page.sessionId),
    ]);
    const contextHash = fnv1a(
      new TextEncoder().encode(JSON.stringify([context.problem, context.confirmed, context.samples?.at(-1)])),
    );
    const rereadUntil = isAwaited ? performance.now() + REREAD_MS : Infinity;
    for (const line of toRead) {
      const writing = writingOf(line);
      if (writing.length === 0) continue;
      const key = inkKey(writing);
      const cached = cache.get(key);
      line.reading = cached?.reading;
      const isSettled =
        cached && (cached.contextHash === contextHash || cached.reading.confidence >= SETTLED_CONFIDENCE);
      if (!reader || isSettled || (cached && performance.now() > rereadUntil)) continue;
      if (isAwaited) this.status.setState({ progress: { line: line.id, of: lines.length } });
      line.reading = await inSlices(reader.read(writing, context), pace);
      // A full disk costs only the cache.
      await cacheReading(page.id, key, { contextHash, reading: line.reading }).catch(() => undefined);
    }
    return lines;
  }

  /** Keeps what the student says a line is, and learns their symbols from it. */
  answer(pageId: string, { reading, ...line }: LineAnswer): Promise<void> {
    return this.tasks.run(async () => {
      await saveTypedLine(pageId, line);
      if (line.strokes.length > 0) {
        await saveSamples(line.key, reading ? samplesOf(writingOf(line), reading) : []);
        this.samples = undefined;
      }
      this.onAnswered?.();
    });
  }

  /** Holds back reading in the pauses, for work that the student is waiting for. */
  async aheadOfBackground<Result>(work: () => Promise<Result>): Promise<Result> {
    this.awaited++;
    try {
      return await work();
    } finally {
      if (--this.awaited === 0) this.status.setState({ progress: undefined });
    }
  }

  private async contextOf(sessionId: string): Promise<ReadingContext> {
    this.samples ??= await listSamples();
    const { samples } = this;
    return {
      samples,
      problem: (await readSession(sessionId))?.problemText ?? undefined,
      confirmed: await listTypedTexts(sessionId, MOST_CONFIRMED_LINES),
    };
  }

  private whileAwaited<Result>(work: (pace: Pace) => Promise<Result>): Promise<Result> {
    const mayWork = () => this.pen.hasRestedFor(0);
    return this.aheadOfBackground(() =>
      this.tasks.run((signal) => work({ signal, isAwaited: true, mayWork })),
    );
  }
}
