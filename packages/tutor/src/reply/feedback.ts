import type { Annotation, Engine, Feedback, ReadLine } from '@whiteboard/contract';
import type { Finding } from '../verdicts/findings';
import type { Judgement } from '../verdicts/judgement';
import { isChecking, type Work } from '../working/work';
import { nameOf } from './names';
import { counterexampleOf, disputeOf, errorCarriedBy, opinedErrorOf, paragraphs } from './wording';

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
  const { line, step, verdict, by, ringed, traced } = finding;
  const name = nameOf(work, line);
  if (!isChecking(work))
    return ringed ? { kind: 'note', note: `Look again at ${name} before you go on.` } : undefined;

  const attributed = by === 'model' ? opined : proved;
  switch (verdict) {
    case 'wrong':
      return { kind: ringed ? 'error' : 'note', note: errorNote(work, finding) };
    case 'carried':
      return {
        kind: 'carried',
        note: attributed(`${name} only carries ${errorCarriedBy(work, finding)} forward.`),
      };
    case 'follows': {
      const claim = traced ? 'is right' : 'follows, but is not traced back to the problem';
      return {
        kind: traced ? 'tick' : 'follows',
        note: paragraphs(attributed(`${name} ${claim}.`), step.note),
      };
    }
    case 'unchecked': {
      if (finding.disputed) return { kind: 'note', note: disputeOf(work, finding) };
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

const unlessEmpty = <T>(items: T[]): T[] | undefined => (items.length > 0 ? items : undefined);

export function feedbackOf(work: Work, judgement: Judgement, engine: Engine, text: string): Feedback {
  const { questions, answer, parts, assumed } = judgement;
  const findings = judgement.findings.filter(({ line }) => !line.earlier);
  const numbered = new Set(work.pages.filter((page) => page.numbered).map((page) => page.pageId));
  const annotations = findings.flatMap((finding): Annotation[] => {
    const { pageId, id } = finding.line;
    const mark = numbered.has(pageId) ? markOf(work, finding) : undefined;
    return mark ? [{ pageId, lineId: id, ...mark }] : [];
  });
  const feedback = { text, engine, annotations, lines: findings.map(readLineOf) };
  if (questions.length > 0)
    return { ...feedback, confirm: questions.map(({ pageId, id }) => ({ pageId, id })) };
  if (!isChecking(work)) return feedback;
  return { ...feedback, answer, parts: unlessEmpty(parts), assumed: unlessEmpty(assumed) };
}
