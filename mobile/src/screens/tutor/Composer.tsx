import { checksWorking, LIMITS, TUTOR_MODES, type TutorMode } from '@whiteboard/contract';
import { toReadable } from '@whiteboard/maths/typed';
import BookCheck from 'lucide-react-native/icons/book-check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAllowance } from '../../app/allowance/useAllowance';
import { requestConsent } from '../../app/consent/consent';
import { useNotebook, useNotebookSession, useNotebookState } from '../../app/notebook/NotebookContext';
import type { Question } from '../../app/tutor/prepareRequest';
import { isUnderWay, nextHintLevel } from '../../app/tutor/requestRules';
import { useRequests, useTutor, useTutorState, useTutorStore } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { BuiltInLimits } from './BuiltInLimits';
import { ReaderNotice } from './readings/ReaderNotice';

const MODE_WIDTH = 130;

function useReviewPageIds(): string[] {
  const ids = useNotebookState((state) => state.pages).map(({ id }) => id);
  const currentId = useNotebookState((state) => state.currentPageId);
  const picked = useTutorState((state) => state.reviewPicks);
  if (picked) {
    const kept = ids.filter((id) => picked[id]);
    const added = ids.filter((id) => !(id in picked));
    return [...kept, ...added].slice(0, LIMITS.pagesPerReview);
  }
  const start = Math.max(0, ids.indexOf(currentId) + 1 - LIMITS.pagesPerReview);
  return ids.slice(start, start + LIMITS.pagesPerReview);
}

function PagePicker({ picked }: { picked: string[] }) {
  const { t } = useTranslation('tutor');
  const store = useTutorStore();
  const pages = useNotebookState((state) => state.pages);
  return (
    <View role="group" aria-label={t('pagePicker')} style={styles.chips}>
      {pages.map(({ id }, index) => {
        const chosen = picked.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={t('page', { number: index + 1 })}
            chosen={chosen}
            disabled={!chosen && picked.length >= LIMITS.pagesPerReview}
            onPress={() =>
              store.setState({
                reviewPicks: Object.fromEntries(
                  pages.map((page) => [page.id, page.id === id ? !chosen : picked.includes(page.id)]),
                ),
              })
            }
          />
        );
      })}
    </View>
  );
}

/** Where the student chooses what to ask, and sends it. */
export function Composer({ inSheet }: { inSheet: boolean }): ReactElement {
  const { t } = useTranslation('tutor');
  const { textZoom } = useFormFactor();
  const store = useTutorStore();
  const actions = useTutorActions();
  const progress = useStore(useTutor().handwriting.status, (status) => status.progress);
  const { answerKey, questionId } = useNotebookSession();
  const { board } = useNotebook();
  const { mode, ask, busy } = useTutorState((state) => state);
  const requests = useRequests();
  const page = useNotebookState(
    ({ pages, currentPageId }) => pages.find(({ id }) => id === currentPageId)?.id,
  );
  const level = useNotebookState(({ pages }) => {
    const current = pages.find(({ id }) => id === page);
    return current ? nextHintLevel(requests, current) : 1;
  });
  const lassoed = useNotebookState((state) => state.selection !== undefined);
  const reviewPageIds = useReviewPageIds();
  const spent = useAllowance('checks')?.spent ?? false;
  const pageIds = mode === 'review' ? reviewPageIds : page ? [page] : [];
  const waiting = busy || requests.some(isUnderWay);

  const question = (): Question =>
    mode === 'explain'
      ? { mode, pageIds, ask, focus: board.selection?.entries.map(({ stroke }) => stroke.id) }
      : { mode, pageIds };
  const choose = (chosen: TutorMode) => {
    store.setState({ mode: chosen });
    void requestConsent();
  };

  return (
    <>
      <BuiltInLimits />
      <ReaderNotice />
      <View role="radiogroup" aria-label={t('modeChoice')} style={styles.chips}>
        {TUTOR_MODES.map((each) => (
          <Chip
            key={each}
            label={t(`modes.${each}`)}
            chosen={each === mode}
            disabled={spent}
            style={[styles.mode, { flexBasis: MODE_WIDTH * textZoom }]}
            onPress={() => choose(each)}
          />
        ))}
      </View>
      <AppText variant="small" color="secondary">
        {t(`about.${mode === 'explain' && lassoed ? 'lassoed' : mode}`, {
          level,
          rung: t(`rungs.level${level}`),
          limit: LIMITS.pagesPerReview,
        })}
      </AppText>
      {mode === 'explain' && (
        <TextField
          inSheet={inSheet}
          label={t('ask')}
          value={ask}
          maxLength={LIMITS.askLength}
          onChangeText={(text) => store.setState({ ask: text })}
        />
      )}
      {mode === 'review' && <PagePicker picked={reviewPageIds} />}
      <ButtonRow>
        <Button
          compact
          kind="secondary"
          icon={Keyboard}
          label={t('typeWorking')}
          disabled={spent || waiting || pageIds.length === 0}
          onPress={() =>
            page && void actions.openAiDialog({ kind: 'type', pageId: page, question: question() })
          }
        />
        <Button
          compact
          icon={Send}
          label={t('send')}
          busy={waiting}
          disabled={spent || pageIds.length === 0}
          onPress={() => void actions.send(question())}
        />
      </ButtonRow>
      {progress && (
        <AppText aria-live="polite" variant="small" color="secondary" centered>
          {t('readingLine', progress)}
        </AppText>
      )}
      {checksWorking(mode) && questionId === null && (
        <Button
          compact
          kind="plain"
          icon={BookCheck}
          label={answerKey ? t('answerKey.change', { answer: toReadable(answerKey) }) : t('answerKey.add')}
          style={styles.answerKey}
          onPress={() => store.setState({ dialog: { kind: 'answerKey' } })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answerKey: { marginVertical: -space.sm },
  mode: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
