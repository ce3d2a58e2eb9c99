import { useMutation, useQuery } from '@tanstack/react-query';
import { LIMITS } from '@whiteboard/contract';
import { useState } from 'react';
import { useNotebook } from '../notebook/NotebookContext';
import { toTyped } from '../reading/toTyped';
import { blankLineAfter, MOST_STROKES_READ, type WorkingLine } from '../reading/workingLines';
import { tutorQueries } from './queries';
import { useTutor } from './tutorState';
import { whatWasRead } from './whatWasRead';

/** Confirmed lines are LaTeX too. What the student typed plainly stays as it is. */
function startOf(line: WorkingLine): string {
  return line.text && !/[\\{]/.test(line.text)
    ? line.text
    : toTyped(line.text || (whatWasRead(line).reading?.text ?? ''));
}

export interface Typing {
  /** Undefined until the page has been read. Each one's text is the student's own, or else its reading. */
  lines: WorkingLine[] | undefined;
  /** Stores the line as the student's own word, so closing the dialog loses nothing. */
  change(line: WorkingLine, change: { text: string } | { ignored: boolean }): void;
  /** Undefined at the limit. */
  addLine: (() => void) | undefined;
  failed: boolean;
}

/** A page's lines as fields. One that is left as it was read stays unconfirmed. */
export function useTyping(pageId: string): Typing {
  const notebook = useNotebook();
  const { handwriting } = useTutor();
  const found = useQuery({
    ...tutorQueries.whileOpen('working', pageId),
    async queryFn() {
      const page = await notebook.readPage(pageId);
      const strokes = page.strokes.length > MOST_STROKES_READ ? [] : page.strokes;
      return (await handwriting.readNow({ id: pageId, sessionId: notebook.sessionId, strokes })).slice(
        0,
        LIMITS.linesPerPage,
      );
    },
  });
  const [edited, setEdited] = useState<WorkingLine[]>();
  const saving = useMutation({
    mutationFn: ({ reading: _reading, ...line }: WorkingLine) =>
      Promise.all([handwriting.answer(pageId, line), notebook.markEdited([pageId])]),
  });
  const own = edited ?? (found.data?.length ? found.data : [blankLineAfter([])]);
  const [typedHere, setTypedHere] = useState<ReadonlySet<string>>(new Set());

  return {
    lines: found.isPending
      ? undefined
      : own.map((line) => (typedHere.has(line.key) ? line : { ...line, text: startOf(line) })),
    change({ key }, change) {
      const changed = { ...own.find((line) => line.key === key)!, ...change };
      if ('text' in change) setTypedHere(new Set(typedHere).add(key));
      setEdited(own.map((line) => (line.key === key ? changed : line)));
      saving.mutate(changed);
    },
    addLine: own.length < LIMITS.linesPerPage ? () => setEdited([...own, blankLineAfter(own)]) : undefined,
    failed: saving.isError || found.isError,
  };
}
