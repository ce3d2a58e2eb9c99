import { LIMITS, type RecheckRequest } from '@whiteboard/contract';
import { inflateBox } from '@whiteboard/ink';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../lib/i18n';
import { notify } from '../../lib/notify';
import { queryClient } from '../../lib/queryClient';
import type { StoredRequest } from '../../storage/tutorRequests';
import { requestConsent } from '../consent/consent';
import { useNotebook, useNotebookSession } from '../notebook/NotebookContext';
import { MOST_STROKES_READ } from '../reading/workingLines';
import { sortFeedback, type FeedbackLine } from './feedbackLines';
import { prepareRequest, PageTooFullError, type Question } from './prepareRequest';
import { tutorQueries } from './queries';
import { awaitsAnswers, feedbackOf, isOutdated, isStillOpen, refusalOf } from './requestRules';
import { useMarksLayer, useTutor, type TutorDialog } from './tutorState';

/** Room for the marks around a line, in page units. */
const MARK_ROOM = 40;
const PIN_ROOM = 70;

export interface TutorActions {
  /** False when it was not even stored, so that what the student typed for it should stay. */
  send(question: Question): Promise<boolean>;
  retry(request: StoredRequest): Promise<boolean>;
  /** Sends the student's word on some lines, for free. It rejects if that fails. */
  recheck(
    request: StoredRequest,
    lines: RecheckRequest['lines'],
    onAccepted: () => Promise<void>,
  ): Promise<void>;
  /** Goes to the line on its page, and picks it out. */
  showLine(line: FeedbackLine): void;
  openRequest(request: StoredRequest): void;
  setMarks(request: StoredRequest, marks: StoredRequest['marks']): void;
  /** For a dialog that ends in a call. iOS cannot show the consent sheet over it, so that comes first. */
  openAiDialog(dialog: TutorDialog): Promise<void>;
  offerTyping(request: StoredRequest): Promise<void>;
}

function describeLocalFailure(error: unknown): string {
  if (!(error instanceof PageTooFullError)) return i18n.t('tutor:notStored');
  const limit = error.of === 'lines' ? LIMITS.linesPerPage : MOST_STROKES_READ;
  return i18n.t(`tutor:tooMany.${error.of}`, { page: error.pageNumber, limit });
}

export function useTutorActions(): TutorActions {
  const notebook = useNotebook();
  const session = useNotebookSession();
  const { store, requests, handwriting } = useTutor();
  const history = () => queryClient.ensureQueryData(tutorQueries.requests(session.id, requests));
  const find = async (id: string) => (await history()).find((request) => request.id === id);

  function reveal({ pageId, asked: { box } }: FeedbackLine) {
    if (!notebook.findPage(pageId)) return;
    if (!box) return void notebook.goToPage(pageId);
    void notebook.reveal(pageId, inflateBox({ ...box, width: box.width + PIN_ROOM }, MARK_ROOM));
  }

  async function openAiDialog(dialog: TutorDialog) {
    if (await requestConsent()) store.setState({ dialog });
  }

  async function offerTyping({ asked: { mode, ask, pageRefs } }: StoredRequest) {
    const standing = pageRefs.filter(({ pageId }) => notebook.findPage(pageId));
    const untyped = standing.find(({ lines }) => lines.some(({ text, ignore }) => !text && !ignore));
    const pageId = (untyped ?? standing[0])?.pageId;
    const question = { mode, ask, pageIds: standing.map((ref) => ref.pageId) };
    if (pageId) await openAiDialog({ kind: 'type', pageId, question });
  }

  function present(request: StoredRequest) {
    const { open, dialog } = store.getState();
    const { pages, currentPageId } = notebook.store.getState();
    const refusal = refusalOf(request);
    if (request.state === 'cancelled') return;
    const news = i18n.t(
      awaitsAnswers(request)
        ? 'tutor:hasQuestion'
        : feedbackOf(request)
          ? 'tutor:arrived'
          : 'tutor:notAnswered',
    );
    if (!open) return notify(news);
    AccessibilityInfo.announceForAccessibility(news);
    store.setState({ scrollTarget: 'request' });
    // A student who has gone on writing keeps the page as it is.
    if (isOutdated(request, pages)) return;
    if (awaitsAnswers(request))
      return dialog ? undefined : store.setState({ dialog: { kind: 'confirm', request } });
    // With a reader at hand, what is left is a dot or a drawing, and there is nothing to type.
    if (refusal?.reason === 'cannot_read_ink' && !dialog && handwriting.status.getState().failed)
      void offerTyping(request);
    const marked = sortFeedback(request).lines.filter(
      ({ pageId, kinds }) => pageId === currentPageId && kinds.length > 0,
    );
    const main =
      marked.find(({ kinds }) => kinds.includes('error') || kinds.includes('note')) ?? marked.at(-1);
    if (main) reveal(main);
  }

  async function run(prepare: () => Promise<{ id: string; deliver: () => Promise<void> }>) {
    if (!(await requestConsent()) || store.getState().busy) return false;
    store.setState({ busy: true });
    try {
      const { id, deliver } = await prepare();
      store.setState({ openRequestId: id, arrivedId: id, focus: undefined, scrollTarget: 'request' });
      useMarksLayer.setState({ visible: true });
      await deliver();
      const request = await find(id);
      if (request) present(request);
      return true;
    } catch (error) {
      notify(describeLocalFailure(error), 'danger');
      return false;
    } finally {
      store.setState({ busy: false });
    }
  }

  return {
    openAiDialog,
    offerTyping,
    send: (question) =>
      run(async () => {
        const earlier = await history();
        const request = await prepareRequest(notebook, handwriting, session, earlier, question);
        const [last] = earlier;
        if (last && isStillOpen(last, request.asked)) return { id: last.id, deliver: async () => undefined };
        return { id: request.id, deliver: () => requests.send(notebook, request) };
      }),
    retry: (request) =>
      run(async () => ({ id: request.id, deliver: () => requests.retry(notebook, request) })),
    async recheck(request, lines, onAccepted) {
      const { id } = request;
      store.setState({ arrivedId: id });
      await requests.recheck(notebook, request, lines);
      await onAccepted();
      useMarksLayer.setState({ visible: true });
      const latest = await find(id);
      // A further question comes in the dialog that is open, since iOS cannot swap one for another.
      const dialog =
        latest && awaitsAnswers(latest) ? ({ kind: 'confirm', request: latest } as const) : undefined;
      store.setState({ dialog, openRequestId: id, focus: undefined });
      if (latest) present(latest);
    },
    showLine(line) {
      store.setState({ focus: { pageId: line.pageId, lineId: line.lineId } });
      reveal(line);
    },
    openRequest({ id, asked }) {
      store.setState({ openRequestId: id, focus: undefined, scrollTarget: 'request' });
      const pageIds = asked.pageRefs
        .map(({ pageId }) => pageId)
        .filter((pageId) => notebook.findPage(pageId));
      if (pageIds[0] && !pageIds.includes(notebook.store.getState().currentPageId))
        void notebook.goToPage(pageIds[0]);
    },
    setMarks(request, marks) {
      if (marks === 'shown') useMarksLayer.setState({ visible: true });
      requests
        .setMarks(request, marks)
        .catch((error: unknown) => notify(describeLocalFailure(error), 'danger'));
    },
  };
}
