import type { Annotation, Engine, Feedback, ReadLine } from '@whiteboard/contract';
import type { Finding } from '../verdicts/verdicts';
import { isChecking, isUnclear, type Work } from '../working/work';
import { counterexampleOf, nameOf, opinedErrorOf, paragraphs, whichReading } from './wording';

type Mark = Pick<Annotation, 'kind' | 'note'>;

const proved = (text: string): string => `Checked by calculation: ${text}`;
const opined = (text: string): string => `The AI’s opinion: ${text}`;

function errorNote(work: Work, finding: Finding): string {
  if (finding.by === 'model') return opined(opinedErrorOf(work, finding));
  const { opinion } = finding.line;
  const explains = opinion?.verdict === 'wrong' || opinion?.verdict === 'wrong_setup';
  return paragraphs(
    proved(counterexampleOf(work, finding)),
    explains && opinion.note && opined(opinion.note),
  );
}

function markOf(work: Work, finding: Finding): Mark | undefined {
  const { line, step, verdict, by, ringed } = finding;
  const name = nameOf(work, line);
  if (isUnclear(line) && line.otherReading !== undefined)
    return { kind: 'note', note: whichReading(work, line) };
  if (!isChecking(work))
    return ringed ? { kind: 'note', note: `Look again at ${name} before you go on.` } : undefined;

  const attributed = by === 'model' ? opined : proved;
  switch (verdict) {
    case 'wrong':
      return { kind: ringed ? 'error' : 'note', note: errorNote(work, finding) };
    case 'carried':
      return { kind: 'carried', note: attributed(`${name} only carries the earlier error forward.`) };
    case 'follows':
      return { kind: 'tick', note: paragraphs(attributed(`${name} follows.`), step.note) };
    case 'unchecked': {
      const remark =
        line.opinion?.verdict === 'unsure' && line.opinion.note ? opined(line.opinion.note) : step.note;
      return remark && !finding.withheld ? { kind: 'note', note: remark } : undefined;
    }
  }
}

function readLineOf({ line, verdict, by }: Finding): ReadLine {
  const { pageId, id, text, role, ignored, otherReading } = line;
  return { pageId, id, text, verdict, by, role, ignored, otherReading };
}

export function feedbackOf(work: Work, findings: Finding[], engine: Engine, text: string): Feedback {
  const numbered = new Set(work.pages.filter((page) => page.numbered).map((page) => page.pageId));
  const annotations = findings.flatMap((finding): Annotation[] => {
    const { pageId, id } = finding.line;
    const mark = numbered.has(pageId) ? markOf(work, finding) : undefined;
    return mark ? [{ pageId, lineId: id, ...mark }] : [];
  });
  return { text, engine, annotations, lines: findings.map(readLineOf) };
}
