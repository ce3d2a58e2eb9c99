import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../app/notebook/NotebookContext';
import { isOutdated, isUnderWay, refusalOf, standingOf } from '../../app/tutor/requestRules';
import { useTutor, useTutorStore } from '../../app/tutor/tutorState';
import { useTutorActions } from '../../app/tutor/useTutorActions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { TutorBubble } from '../../components/TutorBubble';
import { colors, radius, space } from '../../lib/theme';
import type { StoredRequest } from '../../storage/tutorRequests';
import { FailedRequest } from './FailedRequest';
import { useScrollTarget } from './panelScroll';
import { Reply } from './Reply';

function Waiting({ id }: { id: string }) {
  const { t } = useTranslation(['tutor', 'common']);
  const { requests } = useTutor();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const started = Date.now();
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - started) / 1000)), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <TutorBubble mood="thinking">
      <View style={styles.row}>
        <ActivityIndicator aria-label={t('waiting')} color={colors.strong} />
        <View style={styles.fill}>
          <AppText variant="label">{t('waiting')}</AppText>
          <AppText variant="caption" color="muted">
            {t('waited', { seconds })}
          </AppText>
        </View>
      </View>
      <Button compact kind="secondary" label={t('common:cancel')} onPress={() => requests.cancel(id)} />
    </TutorBubble>
  );
}

function Outcome({ request }: { request: StoredRequest }) {
  if (isUnderWay(request)) return <Waiting id={request.id} />;
  return request.reply ? (
    <Reply request={request} reply={request.reply} />
  ) : (
    <FailedRequest request={request} />
  );
}

/** One request of the history. */
export function RequestCard({
  request,
  unfolded,
}: {
  request: StoredRequest;
  unfolded: boolean;
}): ReactElement {
  const { t } = useTranslation('tutor');
  const store = useTutorStore();
  const { openRequest } = useTutorActions();
  const pages = useNotebookState((state) => state.pages);
  const card = useScrollTarget('request', unfolded);
  const { asked, state } = request;
  const title = asked.hintLevel
    ? t('hintTitle', { level: asked.hintLevel })
    : t(asked.thread ? 'askBack.title' : `modes.${asked.mode}`);
  const places = asked.pageRefs.map((ref) => {
    const { number = 0 } = standingOf(ref, pages);
    return t(number ? 'revision' : 'deletedPage', { number, revision: ref.revision });
  });
  const ending = refusalOf(request) ? 'refused' : (state === 'failed' || state === 'cancelled') && state;
  const outdated = !ending && isOutdated(request, pages) && t('outdated');
  const status = ending && t(`states.${ending}`);
  const Chevron = unfolded ? ChevronUp : ChevronDown;
  return (
    <View ref={card} testID="tutor-request" style={[styles.card, unfolded && styles.unfolded]}>
      <Touchable
        label={[title, ...places, outdated, status].filter(Boolean).join(', ')}
        aria-expanded={unfolded}
        style={styles.row}
        onPress={() =>
          unfolded ? store.setState({ openRequestId: null, focus: undefined }) : openRequest(request)
        }
      >
        <View style={styles.fill}>
          <View style={styles.title}>
            <AppText variant="itemTitle">{title}</AppText>
            {outdated && <Pill tone="warning" text={outdated} />}
            {status && <Pill tone="neutral" text={status} />}
          </View>
          <AppText variant="caption" color="secondary">
            {places.join('\n')}
          </AppText>
        </View>
        <Chevron size={20} color={colors.secondary} />
      </Touchable>
      {unfolded && <Outcome request={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  unfolded: { paddingBottom: space.md, backgroundColor: colors.page },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  fill: { flex: 1 },
});
