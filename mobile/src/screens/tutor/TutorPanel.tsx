import Maximize from 'lucide-react-native/icons/maximize-2';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import Minimize from 'lucide-react-native/icons/minimize-2';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRequestsQuery, useTutorState, useTutorStore } from '../../app/tutor/tutorState';
import { AllowancePill } from '../../components/AllowancePill';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LimitNotice } from '../../components/LimitNotice';
import { TutorBubble } from '../../components/TutorBubble';
import { MIN_TARGET, space } from '../../lib/theme';
import { Composer } from './Composer';
import { PanelInSheet, PanelScroll } from './panelScroll';
import { RequestCard } from './RequestCard';

const FIRST_REQUESTS = 15;

function History() {
  const { t } = useTranslation('tutor');
  const { data: requests, isError } = useRequestsQuery();
  const chosenId = useTutorState((state) => state.openRequestId);
  const [showsAll, setShowsAll] = useState(false);
  if (!requests) return isError && <Banner tone="danger" message={t('historyFailed')} />;
  if (requests.length === 0) {
    return (
      <TutorBubble>
        <AppText variant="small">{t('empty')}</AppText>
      </TutorBubble>
    );
  }
  const openId = chosenId === undefined ? requests[0]?.id : chosenId;
  const shown = requests.filter(({ id }, index) => showsAll || index < FIRST_REQUESTS || id === openId);
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('history')}
      </AppText>
      {shown.map((request) => (
        <RequestCard key={request.id} request={request} unfolded={request.id === openId} />
      ))}
      {shown.length < requests.length && (
        <Button
          compact
          kind="plain"
          label={t('showAll', { count: requests.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

interface Props {
  inSheet: boolean;
  resize?: { raised: boolean; toggle: () => void };
}

export function TutorPanel({ inSheet, resize }: Props): ReactElement {
  const { t } = useTranslation('tutor');
  const store = useTutorStore();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [pastComposer, setPastComposer] = useState(false);
  const scrollTo = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.xs, animated: false }),
    );
  }, []);
  return (
    <View testID="tutor-panel" style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="title">
            {t('title')}
          </AppText>
          <AllowancePill kind="checks" />
        </View>
        {pastComposer && (
          <IconButton
            icon={MessageCirclePlus}
            color="strong"
            label={t('askAgain')}
            onPress={() => scroller.current?.scrollTo({ y: 0 })}
          />
        )}
        {resize && (
          <IconButton
            icon={resize.raised ? Minimize : Maximize}
            label={t(resize.raised ? 'lower' : 'raise')}
            onPress={resize.toggle}
          />
        )}
        <IconButton
          icon={X}
          label={t('close')}
          onPress={() => store.setState({ open: false, focus: undefined })}
        />
      </View>
      <View style={styles.banner}>
        <Banner tone="warning" message={t('provisional')} />
        <LimitNotice kind="checks" />
      </View>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setPastComposer(nativeEvent.contentOffset.y > MIN_TARGET)}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <Composer inSheet={inSheet} />
          <PanelScroll value={scrollTo}>
            <PanelInSheet value={inSheet}>
              <History />
            </PanelInSheet>
          </PanelScroll>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  banner: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
});
