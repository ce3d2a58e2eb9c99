import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Mascot } from '../components/Mascot';
import { Touchable } from '../components/Touchable';
import { colors, fonts, radius, space } from '../lib/theme';
import type { TabRoutes } from '../navigation/routes';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Workspace: NotebookPen,
  Practice: BookOpenCheck,
  Settings,
};

export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { t } = useTranslation();
  const safeArea = isRail
    ? { paddingTop: insets.top + space.xxl, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, safeArea]}>
      {isRail && <Mascot size={48} />}
      <View role="tablist" style={isRail ? styles.column : styles.row}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const active = index === state.index;
          const Icon = ICONS[name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={active}
              label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isRail && styles.share]}
            >
              <View style={[styles.icon, active && styles.activeIcon]}>
                <Icon size={isRail ? 28 : 24} color={active ? colors.strong : colors.muted} />
              </View>
              <AppText
                variant={isRail ? 'label' : 'badge'}
                color={active ? 'strong' : 'muted'}
                numberOfLines={1}
                style={active && styles.activeLabel}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { minWidth: 88, alignItems: 'center', gap: space.xxl, backgroundColor: colors.card },
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  column: { gap: space.md, paddingHorizontal: space.sm },
  row: { flexDirection: 'row' },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm },
  share: { flex: 1 },
  icon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  activeIcon: { backgroundColor: colors.tint },
  activeLabel: { fontFamily: fonts.bold },
});
