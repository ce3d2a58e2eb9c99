import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { LIMITS, type Subject } from '@whiteboard/contract';
import { suggestSubject, suggestTitle } from '@whiteboard/maths/typed';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { deleteDraft, readDraft, saveDraft, type Draft, type DraftOwner } from '../../storage/drafts';
import { draftSchema, type TextRule } from './problemRules';

export interface Details {
  title: string;
  subject: Subject;
}

export interface ProblemForm {
  fields: UseFormReturn<Draft>;
  /** The text a moment ago, so that typing does not wait for the preview. */
  settledText: string;
  suggested: Details;
  /** The form holds a draft from an earlier visit. */
  restored: boolean;
  fault: 'saveFailed' | 'draftFailed' | undefined;
  discardDraft(): void;
  submit(): void;
}

interface Options {
  owner: DraftOwner;
  draft: Draft | null;
  /** What the form holds without a draft. */
  initial: Draft;
  textRule: TextRule;
  /** The suggestions when there is no text to take them from. */
  fallback: Details;
  save(problem: Details & { text: string }): Promise<void>;
}

/** The stored draft: null when there is none, and undefined until that is known. */
export function useStoredDraft(owner: DraftOwner): Draft | null | undefined {
  const query = useQuery({ queryKey: ['draft', owner], queryFn: () => readDraft(owner), gcTime: 0 });
  return query.isFetchedAfterMount ? (query.data ?? null) : undefined;
}

function suggest(text: string, fallback: Details): Details {
  const opening = text.slice(0, LIMITS.problemLength);
  const title = suggestTitle(opening);
  return title ? { title, subject: suggestSubject(opening) } : fallback;
}

/** The fields of a new or edited problem. Every change is stored as a draft until it is saved. */
export function useProblemForm({ owner, draft, initial, textRule, fallback, save }: Options): ProblemForm {
  const fields = useForm<Draft>({
    mode: 'onChange',
    defaultValues: draft ?? initial,
    resolver: zodResolver(draftSchema(textRule)),
  });
  const [restored, setRestored] = useState(draft !== null);
  const [fault, setFault] = useState<ProblemForm['fault']>();
  const settledText = useDeferredValue(useWatch({ control: fields.control, name: 'text' }));
  const usesText = textRule !== 'unused';
  const suggested = useMemo(
    () => suggest(usesText ? settledText : '', fallback),
    [usesText, settledText, fallback],
  );

  const { subscribe, trigger } = fields;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const unchanged = (['text', 'title', 'subject'] as const).every(
            (name) => values[name] === initial[name],
          );
          (unchanged ? deleteDraft(owner) : saveDraft(owner, values)).catch(() => setFault('draftFailed'));
        },
      }),
    [subscribe, owner, initial],
  );
  useEffect(() => {
    if (draft?.text) void trigger();
  }, [draft, trigger]);

  async function saveValid({ text, title, subject }: Draft): Promise<void> {
    const details = suggest(usesText ? text : '', fallback);
    try {
      await save({
        text: usesText ? text : '',
        title: title || details.title,
        subject: subject ?? details.subject,
      });
    } catch {
      return setFault('saveFailed');
    }
    // Text that was typed before the student chose to draw instead is not theirs to lose.
    const leftOver = !usesText && text ? saveDraft(owner, { ...initial, text }) : deleteDraft(owner);
    await leftOver.catch(() => undefined);
  }

  return {
    fields,
    settledText,
    suggested,
    restored,
    fault,
    discardDraft() {
      fields.reset(initial);
      setRestored(false);
      deleteDraft(owner).catch(() => setFault('draftFailed'));
    },
    submit: () => void fields.handleSubmit(saveValid)(),
  };
}
