import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { i18n } from '../../lib/i18n';
import { notify } from '../../lib/notify';
import { queryClient } from '../../lib/queryClient';
import {
  listShelf,
  markSolved,
  readQuestion,
  readSet,
  type OpenSet,
  type SavedQuestion,
  type ShelvedSource,
} from '../../storage/practice';
import type { Source } from '../../storage/sources';

const PRACTICE_KEY = ['practice'] as const;

/** After any change of a source, a set or a question. */
export function practiceChanged(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PRACTICE_KEY });
}

export const reportUnsaved = (): void => notify(i18n.t('practice:notSaved'), 'danger');

export function useShelf(): UseQueryResult<ShelvedSource[]> {
  return useQuery({ queryKey: [...PRACTICE_KEY, 'shelf'], queryFn: listShelf });
}

export function useStudySet(setId: string): UseQueryResult<OpenSet | null> {
  return useQuery({ queryKey: [...PRACTICE_KEY, 'set', setId], queryFn: () => readSet(setId) });
}

/** Undefined while loading, and once the question's set has been deleted. */
export function useLinkedQuestion(
  questionId: string,
): { question: SavedQuestion; source: Source } | undefined {
  const { data } = useQuery({
    queryKey: [...PRACTICE_KEY, 'question', questionId],
    async queryFn() {
      const question = await readQuestion(questionId);
      const saved = question && (await readSet(question.setId));
      return question && saved && { question, source: saved.source };
    },
  });
  return data ?? undefined;
}

export function useMarkSolved(questionId: string): (solved: boolean) => void {
  return useMutation({
    mutationFn: (solved: boolean) => markSolved(questionId, solved).then(practiceChanged),
    onError: reportUnsaved,
  }).mutate;
}
