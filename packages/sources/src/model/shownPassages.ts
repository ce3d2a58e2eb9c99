import type { Reference } from '@whiteboard/contract';
import type { Asked } from '../material/asked';
import { PIECE_LENGTH, referenceTo, type StudyPassage } from '../material/material';
import { isHousekeeping, sentencesOf } from '../material/sentences';
import { wordsOf } from '../passages/language';
import { isDamaged, type ParsedSource } from '../passages/passage';

/** A passage as the model is shown it. */
export interface ShownPassage {
  id: number;
  /** Its stretches that extraction left whole. A quote has to lie within one. */
  pieces: string[];
  reference: Omit<Reference, 'excerpt'>;
}

/** Neighbouring passages, enough for one question. */
export type Stretch = ShownPassage[];

const STRETCH_LENGTH = 1000;
const MIN_STRETCH_WORDS = 3;

function soundPieces({ kind, text }: StudyPassage): string[] {
  if (kind !== 'prose') return isDamaged(text) ? [] : [text.slice(0, PIECE_LENGTH)];
  const pieces: string[] = [];
  let [start, end] = [-1, 0];
  for (const sentence of sentencesOf(text)) {
    const at = text.indexOf(sentence, end);
    if (isDamaged(sentence)) {
      if (start >= 0) pieces.push(text.slice(start, end));
      start = -1;
    } else if (start < 0) start = at;
    end = at + sentence.length;
  }
  return start < 0 ? pieces : [...pieces, text.slice(start, end)];
}

function toStretch(source: ParsedSource, passages: StudyPassage[]): Stretch {
  return passages.flatMap((passage) => {
    const pieces = soundPieces(passage);
    const { excerpt, ...reference } = referenceTo(source, passage, pieces[0] ?? '');
    return excerpt ? [{ id: passage.index + 1, pieces, reference }] : [];
  });
}

/** Cuts passages into runs that stay on one page and under one heading. */
function divide(passages: StudyPassage[], length: number): StudyPassage[][] {
  const runs: StudyPassage[][] = [];
  let filled = 0;
  for (const passage of passages) {
    if (passage.kind === 'heading' && !passage.page) continue;
    const last = runs.at(-1)?.at(-1);
    if (!last || last.page !== passage.page || last.heading !== passage.heading || filled > length) {
      runs.push([]);
      filled = 0;
    }
    runs.at(-1)?.push(passage);
    filled += passage.text.length;
  }
  return runs;
}

/** How much a run has to ask about that has not been asked. */
function substanceOf(run: StudyPassage[], asked: Asked): number {
  const sentences = run.flatMap(({ kind, text }) =>
    kind === 'heading' ? [] : sentencesOf(text.slice(0, PIECE_LENGTH)),
  );
  const sound = sentences.filter((sentence) => !isDamaged(sentence) && !isHousekeeping(sentence)).join(' ');
  const words = wordsOf(sound).length + (sound.split('=').length - 1) * MIN_STRETCH_WORDS;
  if (words < MIN_STRETCH_WORDS) return 0;
  return Math.min(words, 120) * (run.some(({ text }) => asked.quotes(text)) ? 0.02 : 1);
}

/**
 * For each of `rounds` tries, up to `count` stretches: the best of each equal share of the source first,
 * then the next best. A short source gives the same ones again.
 */
export function spreadStretches(
  source: ParsedSource,
  passages: StudyPassage[],
  count: number,
  rounds: number,
  asked: Asked,
): Stretch[][] {
  const total = passages.reduce((sum, { text }) => sum + text.length, 0);
  const runs = divide(passages, Math.min(STRETCH_LENGTH, total / count))
    .map((run) => ({ run, substance: substanceOf(run, asked) }))
    .filter(({ substance }) => substance > 0);
  const shares = Math.min(count, runs.length);
  const ranked = Array.from({ length: shares }, (_, share) => {
    const own = runs.slice(
      Math.floor((share * runs.length) / shares),
      Math.floor(((share + 1) * runs.length) / shares),
    );
    const offCentre = (index: number): number => Math.abs(index - own.length / 2) / own.length;
    return own
      .map((item, index) => ({ ...item, merit: item.substance * (1 - offCentre(index) / 2) }))
      .sort((a, b) => b.merit - a.merit);
  });
  return Array.from({ length: rounds }, (_, round) =>
    ranked
      .map((own) => toStretch(source, own[round % own.length]?.run ?? []))
      .filter((stretch) => stretch.length > 0),
  );
}

/** The first `count` stretches of `passages` that have something to ask. */
export function firstStretches(
  source: ParsedSource,
  passages: StudyPassage[],
  count: number,
  asked: Asked,
): Stretch[] {
  return divide(passages.slice(0, 200), STRETCH_LENGTH)
    .filter((run) => substanceOf(run, asked) > 0)
    .slice(0, count)
    .map((run) => toStretch(source, run))
    .filter((stretch) => stretch.length > 0);
}
