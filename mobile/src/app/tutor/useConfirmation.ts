import { useMutation, useQuery } from '@tanstack/react-query';
import type { Reading } from '@whiteboard/handwriting';
import { useState } from 'react';
import type { StoredRequest } from '../../storage/tutorRequests';
import type { LineInk } from '../reading/workingLines';
import { isSameLine, sortFeedback, type FeedbackLine, type LineRef } from './feedbackLines';
import { choicesFor } from './lineChoices';
import { tutorQueries } from './queries';
import { useTutor } from './tutorState';
import { useTutorActions } from './useTutorActions';

/** An empty text leaves the line out. */
export interface Answer {
  text: string;
  reading?: Reading;
}

export interface DoubtfulLine extends FeedbackLine, LineInk {
  choices: Reading[];
}

export interface Confirmation {
  /** Undefined until their ink and readings are at hand. */
  lines: DoubtfulLine[] | undefined;
  answerOf(line: LineRef): Answer | undefined;
  /** The last answer sends them all. Undefined takes an answer back. */
  answer(line: DoubtfulLine, answer: Answer | undefined): void;
  isSending: boolean;
  error: unknown;
  retry(): void;
}

const placeOf = ({ pageId, lineId }: LineRef): string => `${lineId} ${pageId}`;

function useDoubtfulLines(request: StoredRequest, picked?: LineRef) {
  const { handwriting } = useTutor();
  const lines = sortFeedback(request).lines.filter(
    (line) => line.status === 'asked' || isSameLine(line, picked),
  );
  return useQuery({
    ...tutorQueries.whileOpen('doubts', [request.id, ...lines.map(placeOf)].join()),
    async queryFn({ client }): Promise<DoubtfulLine[]> {
      const { snapshots } = await client.ensureQueryData(tutorQueries.snapshots(request.id));
      const doubtful: DoubtfulLine[] = [];
      for (const line of lines) {
        const strokes = snapshots.find(({ pageId }) => pageId === line.pageId)?.lines[line.lineId - 1] ?? [];
        const ink = { strokes, leftOut: line.asked.leftOut ?? [] };
        const onDevice = await handwriting.readLineNow(
          { id: line.pageId, sessionId: request.sessionId },
          ink,
        );
        doubtful.push({ ...line, ...ink, choices: choicesFor(line, onDevice) });
      }
      return doubtful;
    },
  });
}

/** Asks the student what some lines say. Each answer is stored at once, so that no later request asks again. */
export function useConfirmation(request: StoredRequest, picked?: LineRef): Confirmation {
  const { handwriting } = useTutor();
  const { recheck } = useTutorActions();
  const doubts = useDoubtfulLines(request, picked);
  const lines = doubts.data;
  const [answers, setAnswers] = useState<Record<string, Answer | undefined>>({});

  const store = (line: DoubtfulLine, { text, reading }: Answer) =>
    handwriting.answer(line.pageId, { ...line, key: line.asked.key, text, ignored: !text, reading });
  const saving = useMutation({
    async mutationFn({ line, all }: { line: DoubtfulLine; all: typeof answers }) {
      await store(line, all[placeOf(line)]!);
      if (!lines?.every((each) => all[placeOf(each)])) return;
      const corrections = lines.map((each) => {
        const { text } = all[placeOf(each)]!;
        return { pageId: each.pageId, id: each.lineId, text: text || undefined, ignore: !text };
      });
      await recheck(request, corrections);
    },
  });

  return {
    lines,
    answerOf: (line) => answers[placeOf(line)],
    answer(line, answer) {
      const all = { ...answers, [placeOf(line)]: answer };
      setAnswers(all);
      if (answer) saving.mutate({ line, all });
      else saving.reset();
    },
    isSending: saving.isPending && Boolean(lines?.every((line) => answers[placeOf(line)])),
    error: saving.error ?? doubts.error,
    retry: () => (saving.variables ? saving.mutate(saving.variables) : void doubts.refetch()),
  };
}
