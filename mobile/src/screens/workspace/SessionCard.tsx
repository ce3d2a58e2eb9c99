import { toPlainText } from '@whiteboard/maths/typed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { SUBJECT_ICONS } from '../../data/subjectIcons';
import { formatDay } from '../../lib/dates';
import { colors, radius, space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import type { SessionSummary } from '../../storage/sessionList';

export type SessionAction = 'open' | 'menu' | 'rename' | 'delete';

interface Props {
  session: SessionSummary;
  onAction: (action: SessionAction, session: SessionSummary) => void;
}

const SWIPE_ACTIONS = [
  { action: 'rename', icon: Pencil, fill: colors.strong },
  { action: 'delete', icon: Trash, fill: colors.danger },
] as const;
const ACTION_WIDTH = 76;

export const SessionCard = memo(function SessionCard({ session, onAction }: Props): ReactElement {
  const { t } = useTranslation(['workspace', 'common']);
  const { textZoom } = useFormFactor();
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons exist only during a swipe, so that a screen reader does not meet them under every card.
  const [swipedId, setSwipedId] = useState<string>();
  const swiped = swipedId === session.id;
  // The list reuses a card for another session.
  useEffect(() => swipeable.current?.reset(), [session.id]);

  const labels = { rename: t('rename'), delete: t('common:delete') };
  const actions = (): ReactElement => (
    <View style={[styles.actions, { width: 2 * (ACTION_WIDTH * Math.min(textZoom, 1.6) + space.sm) }]}>
      {swiped &&
        SWIPE_ACTIONS.map(({ action, icon: Icon, fill }) => (
          <Touchable
            key={action}
            label={labels[action]}
            style={[styles.action, { backgroundColor: fill }]}
            onPress={() => {
              swipeable.current?.close();
              onAction(action, session);
            }}
          >
            <Icon size={22} color={colors.onStrong} />
            <AppText variant="badge" color="onStrong">
              {labels[action]}
            </AppText>
          </Touchable>
        ))}
    </View>
  );
  const { origin, opening, title } = session;
  const withoutText = origin === 'camera' || origin === 'image' ? origin : 'drawn';
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={actions}
      onSwipeableOpenStartDrag={() => setSwipedId(session.id)}
      onSwipeableClose={() => setSwipedId(undefined)}
      containerStyle={styles.grow}
      childrenContainerStyle={styles.grow}
    >
      <ListCard
        icon={SUBJECT_ICONS[session.subject]}
        title={title}
        preview={opening ? toPlainText(opening) : t(`withoutText.${withoutText}`)}
        onPress={() => swiped || onAction('open', session)}
        action={
          <IconButton
            icon={Ellipsis}
            label={t('options', { title })}
            onPress={() => onAction('menu', session)}
          />
        }
        footer={
          <>
            <Pill text={t(`common:subjects.${session.subject}`)} />
            <AppText
              variant={session.foundOnPage ? 'badge' : 'caption'}
              color={session.foundOnPage ? 'strong' : 'muted'}
              style={styles.grow}
            >
              {session.foundOnPage
                ? t('foundOnPage', { number: session.foundOnPage })
                : t('pages', { count: session.pageCount })}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatDay(session.updatedAt)}
            </AppText>
          </>
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    borderRadius: radius.card,
  },
});
