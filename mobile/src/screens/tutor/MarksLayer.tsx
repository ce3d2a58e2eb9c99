import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useNotebookState, usePageOverlay } from '../../app/notebook/NotebookContext';
import type { PageOverlay } from '../../app/notebook/types';
import { isSameLine, sortFeedback } from '../../app/tutor/feedbackLines';
import { tutorQueries } from '../../app/tutor/queries';
import { askedPageOf, markingRequest, standingOf } from '../../app/tutor/requestRules';
import { useMarksLayer, useRequests, useTutorState, useTutorStore } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { MIN_TARGET } from '../../lib/theme';
import type { StoredRequest, TutorMark } from '../../storage/tutorRequests';
import { centreOf, drawnSoFar, markAt, marksPainter } from './marksOverlay';
import { PageAnchor } from './PageAnchor';

const DRAW_IN_MS = 550;

/** From 0 to 1 for marks that have just arrived, and 1 for all others. */
function useDrawIn(requestId: string): number {
  const store = useTutorStore();
  const reducedMotion = useReducedMotion();
  const [progress, setProgress] = useState(() =>
    store.getState().arrivedId === requestId && !reducedMotion ? 0 : 1,
  );
  useEffect(() => {
    if (store.getState().arrivedId === requestId) store.setState({ arrivedId: undefined });
    const started = Date.now();
    let frame = requestAnimationFrame(function step() {
      const share = Math.min(1, (Date.now() - started) / DRAW_IN_MS);
      setProgress((before) => Math.max(before, share));
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [store, requestId]);
  return progress;
}

interface Props {
  request: StoredRequest;
  pageId: string;
  marks: TutorMark[];
  outdated: boolean;
}

function MarksInk({ request, pageId, marks, outdated }: Props) {
  const store = useTutorStore();
  const progress = useDrawIn(request.id);
  const focusedId = useTutorState(({ focus }) => (focus?.pageId === pageId ? focus.lineId : undefined));
  const overlay = useMemo((): PageOverlay => {
    const strokes = drawnSoFar(
      marks.flatMap((mark) => mark.strokes),
      progress,
    );
    const focus = askedPageOf(request, pageId)?.lines.find(({ id }) => id === focusedId)?.box;
    return {
      paint: marksPainter(strokes, outdated, focus),
      claimTap(point, pointsPerUnit) {
        const mark = markAt(marks, point, pointsPerUnit);
        if (!mark) return false;
        store.setState({
          open: true,
          openRequestId: request.id,
          focus: { pageId, lineId: mark.lineId },
          scrollTarget: 'line',
        });
        return true;
      },
    };
  }, [store, request, pageId, marks, outdated, progress, focusedId]);
  usePageOverlay(overlay);
  return null;
}

/** Each mark as text. These take no touches, which belong to the pen. */
function MarkLabels({ request, marks, outdated }: Props) {
  const { t } = useTranslation('tutor');
  const { lines } = useMemo(() => sortFeedback(request), [request]);
  return marks.map((mark, index) => {
    const notes = mark.shape === 'pin' ? (lines.find((line) => isSameLine(line, mark))?.notes ?? []) : [];
    const label = [t(`shapes.${mark.shape}`, { line: mark.lineId }), outdated && t('outdated'), ...notes];
    return (
      <PageAnchor key={index} {...centreOf(mark)}>
        <View
          accessible
          role="img"
          testID="tutor-mark"
          aria-label={label.filter(Boolean).join('. ')}
          style={styles.label}
        />
      </PageAnchor>
    );
  });
}

/** Opening the feedback can cover the mark that was tapped, or narrow the page. */
function useKeepFocusInView(request: StoredRequest | undefined) {
  const store = useTutorStore();
  const { showLine } = useTutorActions();
  const tapped = useTutorState(({ scrollTarget }) => scrollTarget === 'line');
  useEffect(() => {
    if (!tapped) return;
    return () => {
      const { focus, scrollTarget } = store.getState();
      const line = request && sortFeedback(request).lines.find((each) => isSameLine(each, focus));
      if (line && !scrollTarget) showLine(line);
    };
  });
}

/** The tutor's layer of the current page. */
export function MarksLayer(): ReactElement | null {
  const pageId = useNotebookState((state) => state.currentPageId);
  const openId = useTutorState((state) => state.openRequestId ?? undefined);
  const request = markingRequest(useRequests(), pageId, openId);
  const asked = request && askedPageOf(request, pageId);
  const outdated = useNotebookState(({ pages }) => asked !== undefined && standingOf(asked, pages).outdated);
  const visible = useMarksLayer((layer) => layer.visible);
  const { data, dataUpdatedAt } = useQuery(tutorQueries.marks(request?.id));
  const marks = useMemo(() => data?.filter((mark) => mark.pageId === pageId), [data, pageId]);
  useKeepFocusInView(request);
  if (!visible || request?.marks !== 'shown' || !marks?.length) return null;
  const props = { request, pageId, marks, outdated };
  return (
    <>
      <MarksInk key={`${request.id} ${pageId} ${dataUpdatedAt}`} {...props} />
      <MarkLabels {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { width: MIN_TARGET, height: MIN_TARGET, margin: -MIN_TARGET / 2, pointerEvents: 'none' },
});
