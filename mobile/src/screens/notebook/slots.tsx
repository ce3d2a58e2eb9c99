// Where other features join the Notebook. All of them are inside its context.
import type { PropsWithChildren, ReactElement } from 'react';
import { QuestionPanel } from '../practice/QuestionPanel';
import { OpenProblemEditor, ProblemCard } from '../problem/ProblemCard';
import { useNotebookSession } from './NotebookContext';

export function Providers({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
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
  return <>{/* The marks toggle and the Tutor button */}</>;
}

/** Over the page, and clipped to it. */
export function PageOverlays(): ReactElement {
  return <>{/* The tutor's marks */}</>;
}

/** Last in the row that holds the page. */
export function SidePanel(): ReactElement {
  return <>{/* The tutor's panel on a tablet */}</>;
}

/** Last on the screen. */
export function Sheets(): ReactElement {
  return (
    <>
      <OpenProblemEditor />

      {/* The tutor's sheet on a phone */}
    </>
  );
}
