import { useMutation, useQuery } from '@tanstack/react-query';
import type { Reading } from '@whiteboard/handwriting';
import { useState } from 'react';
import { failureCodeOf } from '../../api/failure';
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

/** The request can no longer be checked again for free. */
export const hasExpired = (error: unknown): boolean =>
  ['not_found', 'recheck_limit'].includes(failureCodeOf(error));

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

/** Asks the student what some lines say. Answers are kept for later requests once they are sent, and not if the student gives up. */
export function useConfirmation(request: StoredRequest, picked?: LineRef): Confirmation {
  const { handwriting, store } = useTutor();
  const { recheck } = useTutorActions();
  const doubts = useDoubtfulLines(request, picked);
  const lines = doubts.data;
  const [answers, setAnswers] = useState<Record<string, Answer | undefined>>({});

  async function keep(answered: (readonly [DoubtfulLine, Answer])[]) {
    for (const [line, { text, reading }] of answered) {
      await handwriting.answer(line.pageId, { ...line, key: line.asked.key, text, ignored: !text, reading });
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [line.asked.key]: undefined } }));
    }
  }

  const sending = useMutation({
    async mutationFn(answered: (readonly [DoubtfulLine, Answer])[]) {
      const corrections = answered.map(([{ pageId, lineId }, { text }]) => ({
        pageId,
        id: lineId,
        text: text || undefined,
        ignore: !text,
      }));
      try {
        await recheck(request, corrections, () => keep(answered));
      } catch (error) {
        if (hasExpired(error)) await keep(answered);
        throw error;
      }
    },
  });

  return {
    lines,
    answerOf: (line) => answers[placeOf(line)],
    answer(line, answer) {
      const all = { ...answers, [placeOf(line)]: answer };
      setAnswers(all);
      if (lines?.every((each) => all[placeOf(each)]))
        sending.mutate(lines.map((each) => [each, all[placeOf(each)]!] as const));
      else sending.reset();
    },
    isSending: sending.isPending,
    error: sending.error ?? doubts.error,
    retry: () => (sending.variables ? sending.mutate(sending.variables) : void doubts.refetch()),
  };
}
