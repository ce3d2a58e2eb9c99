import { useQuery } from '@tanstack/react-query';
import { checksWorking, type TutorReply } from '@whiteboard/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllowance } from '../../app/allowance/useAllowance';
import { useNotebookState } from '../../app/notebook/NotebookContext';
import { isSameLine, sortFeedback, type FeedbackLine } from '../../app/tutor/feedbackLines';
import { tutorQueries } from '../../app/tutor/queries';
import { nextHintLevel, standingOf } from '../../app/tutor/requestRules';
import { useRequests, useTutorState, useTutorStore } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RichText } from '../../components/richText';
import { TutorBubble } from '../../components/TutorBubble';
import { space } from '../../lib/theme';
import type { StoredRequest } from '../../storage/tutorRequests';
import { AnswerSummary } from './AnswerSummary';
import { AskBack } from './AskBack';
import { LineRow } from './LineRow';

const FIRST_LINES = 20;

function WhatIRead({ request, lines }: { request: StoredRequest; lines: FeedbackLine[] }) {
  const { t } = useTranslation('tutor');
  const focus = useTutorState((state) => state.focus);
  const [showsAll, setShowsAll] = useState(false);
  const snapshots = useQuery(tutorQueries.snapshots(request.id)).data?.snapshots;
  const first = checksWorking(request.asked.mode) ? FIRST_LINES : 0;
  const leftOut = lines.filter(({ status }) => status === 'leftOut');
  const shown = lines.filter(
    (line, index) =>
      showsAll ||
      (index < first && !leftOut.includes(line)) ||
      isSameLine(line, focus) ||
      line.kinds.includes('error') ||
      line.kinds.includes('note'),
  );
  const onlyLeftOutRemain = lines.every((line) => shown.includes(line) || leftOut.includes(line));
  if (shown.length === 0)
    return <Button compact kind="secondary" label={t('whatIRead')} onPress={() => setShowsAll(true)} />;
  return (
    <>
      <AppText role="heading" variant="itemTitle">
        {t('whatIRead')}
      </AppText>
      {shown.map((line) => (
        <LineRow
          key={`${line.lineId} ${line.pageId}`}
          request={request}
          line={line}
          strokes={snapshots?.find(({ pageId }) => pageId === line.pageId)?.lines[line.lineId - 1]}
        />
      ))}
      {shown.length < lines.length && (
        <Button
          compact
          kind="plain"
          label={
            onlyLeftOutRemain
              ? t('showLeftOut', { count: lines.length - shown.length })
              : t('showAll', { count: lines.length })
          }
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

/** Offers the next rung of the ladder while the page is as this hint saw it. */
function NextHint({ request: { asked } }: { request: StoredRequest }) {
  const { t } = useTranslation('tutor');
  const { send } = useTutorActions();
  const requests = useRequests();
  const busy = useTutorState((state) => state.busy);
  const spent = useAllowance('checks')?.spent;
  const page = useNotebookState(({ pages }) => pages.find(({ id }) => id === asked.pageRefs[0]?.pageId));
  if (!page || !asked.hintLevel || nextHintLevel(requests, page) !== asked.hintLevel + 1) return null;
  return (
    <Button
      compact
      label={t('nextHint')}
      disabled={busy || spent}
      onPress={() => void send({ mode: 'hint', pageIds: [page.id] })}
    />
  );
}

/** A reply's words name the pages by the numbers that they had when it was written. */
function PageChanges({ request: { asked } }: { request: StoredRequest }) {
  const { t } = useTranslation('tutor');
  const pages = useNotebookState((state) => state.pages);
  const changes = asked.pageRefs.flatMap((ref) => {
    const { number: then = 0 } = ref;
    const { number: now = 0 } = standingOf(ref, pages);
    if (asked.pageRefs.length === 1 || now === then) return [];
    return t(now ? 'renumbered' : 'pageGone', { then, now });
  });
  return changes.length > 0 && <Banner tone="neutral" message={changes.join(' ')} />;
}

export function Reply({ request, reply }: { request: StoredRequest; reply: TutorReply }): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const store = useTutorStore();
  const actions = useTutorActions();
  const { lines, looseNotes } = useMemo(() => sortFeedback(request), [request]);
  const hasMarks = Boolean(useQuery(tutorQueries.marks(request.id)).data?.length);
  const refused = 'refusal' in reply;
  const asked = lines.filter(({ status }) => status === 'asked').length;
  const hidden = request.marks === 'hidden';
  const action = (label: string, onPress: () => unknown) => (
    <Button compact style={styles.action} kind="plain" label={label} onPress={() => void onPress()} />
  );
  return (
    <>
      {request.asked.ask !== undefined && (
        <AppText variant="small" color="secondary">
          {t('asked', { ask: request.asked.ask })}
        </AppText>
      )}
      {!refused && <AnswerSummary feedback={reply} />}
      {!refused && !!reply.assumed?.length && (
        <RichText variant="small" color="secondary" text={t('assumed', { list: reply.assumed.join('; ') })} />
      )}
      {!refused && <PageChanges request={request} />}
      <TutorBubble mood={refused ? 'sorry' : asked > 0 ? 'thinking' : 'happy'}>
        <RichText variant="small" text={refused ? reply.refusal : reply.text} />
        {looseNotes.map((note, index) => (
          <RichText key={index} variant="small" text={note} />
        ))}
        <AppText variant="badge" color="muted">
          {[reply.engine && t(`common:engines.${reply.engine}`), refused && t('notCharged')]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </TutorBubble>
      {refused && reply.reason === 'cannot_read_ink' && (
        <Button compact label={t('lines.typeTitle')} onPress={() => void actions.offerTyping(request)} />
      )}
      {asked > 0 && (
        <Button
          label={t('confirm.open', { count: asked })}
          onPress={() => void actions.openAiDialog({ kind: 'confirm', request })}
        />
      )}
      {!refused && <NextHint request={request} />}
      {!refused && asked === 0 && <AskBack request={request} />}
      {!refused && lines.length > 0 && <WhatIRead request={request} lines={lines} />}
      <View style={styles.actions}>
        {hasMarks &&
          action(t(hidden ? 'showMarks' : 'hideMarks'), () =>
            actions.setMarks(request, hidden ? 'shown' : 'hidden'),
          )}
        {hasMarks && action(t('clear.action'), () => store.setState({ dialog: { kind: 'clear', request } }))}
        {action(t('seen.action'), () => store.setState({ dialog: { kind: 'seen', request } }))}
        {action(t('report.action'), () => actions.openAiDialog({ kind: 'report', request }))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: '50%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginBottom: -space.sm },
});
