// Where other features join the Notebook. All of them are inside its context.
import type { PropsWithChildren, ReactElement } from 'react';
import { useNotebookSession } from '../../app/notebook/NotebookContext';
import { QuestionPanel } from '../practice/QuestionPanel';
import { OpenProblemEditor, ProblemCard } from '../problem/ProblemCard';
import { MarksLayer } from '../tutor/MarksLayer';
import { TutorButtons, TutorProvider, TutorSheet, TutorSidePanel } from '../tutor/TutorSlots';

export function Providers({ children }: PropsWithChildren): ReactElement {
  return <TutorProvider>{children}</TutorProvider>;
}

/** In a scrolling column beside the page, or a strip above it. */
export function Problem(): ReactElement {
  const { questionId } = useNotebookSession();
  return (
    <>
      <ProblemCard />

      {questionId !== null && <QuestionPanel questionId={questionId} />}
    </>
  );
}

export function HeaderActions(): ReactElement {
  return <TutorButtons />;
}

/** Over the page, and clipped to it. */
export function PageOverlays(): ReactElement {
  return <MarksLayer />;
}

/** Last in the row that holds the page. */
export function SidePanel(): ReactElement {
  return <TutorSidePanel />;
}

/** Last on the screen. */
export function Sheets(): ReactElement {
  return (
    <>
      <OpenProblemEditor />

      <TutorSheet />
    </>
  );
}
