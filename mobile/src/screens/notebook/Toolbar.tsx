import Settings from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../app/notebook/NotebookContext';
import { nibToolOf, usePreferences } from '../../app/notebook/preferences';
import { INK_COLORS } from '../../canvas/look';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, MIN_TARGET, radius, shadow, space } from '../../lib/theme';
import {
  ColourChoices,
  FingerSwitch,
  RedoButton,
  Swatch,
  ToolChoices,
  UndoButton,
  WidthChoices,
} from './toolButtons';

interface Props {
  /** Only the tall rail has room for the colours and widths themselves. */
  shape: 'tallRail' | 'shortRail' | 'bar';
  opened: 'options' | 'pages' | undefined;
  onOptions: () => void;
  /** Absent where the page strip is always shown. */
  onPages: (() => void) | undefined;
}

interface OpenerProps {
  open: boolean;
  onPress: () => void;
}

function NibButton({ open, onPress }: OpenerProps) {
  const { t } = useTranslation('notebook');
  const tool = usePreferences(nibToolOf);
  const color = usePreferences((preferences) => preferences[tool].color);
  return (
    <Touchable
      label={t('options')}
      aria-expanded={open}
      style={[styles.opener, open && styles.open]}
      onPress={onPress}
    >
      <Swatch ringed color={INK_COLORS[color][tool]} />
    </Touchable>
  );
}

function PagesButton({ open, onPress }: OpenerProps) {
  const { t } = useTranslation('notebook');
  const number = useNotebookState(
    ({ pages, currentPageId }) => pages.findIndex(({ id }) => id === currentPageId) + 1,
  );
  return (
    <Touchable
      label={t('pages.title')}
      aria-expanded={open}
      style={[styles.opener, open && styles.open]}
      onPress={onPress}
    >
      <AppText variant="badge" color={open ? 'strong' : 'secondary'} centered style={styles.pageNumber}>
        {number}
      </AppText>
    </Touchable>
  );
}

export function Toolbar({ shape, opened, onOptions, onPages }: Props): ReactElement {
  const { t } = useTranslation('notebook');
  const mirrored = usePreferences((preferences) => preferences.toolSide === 'right') && styles.mirrored;
  const pages = onPages && <PagesButton open={opened === 'pages'} onPress={onPages} />;

  if (shape !== 'tallRail') {
    return (
      <View style={[styles.card, styles.wrap, shape === 'bar' ? [styles.bar, mirrored] : styles.shortRail]}>
        <ToolChoices style={shape === 'bar' ? [styles.toolsInBar, mirrored] : styles.grid} />
        <NibButton open={opened === 'options'} onPress={onOptions} />
        {shape === 'shortRail' && pages}
        <View style={styles.wrap}>
          <UndoButton />
          <RedoButton />
        </View>
        {shape === 'bar' && pages}
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.tallRail}>
        <ToolChoices style={styles.grid} />
        <ColourChoices style={[styles.grid, styles.ruled]} />
        <WidthChoices style={styles.ruled} />
        <View style={[styles.grid, styles.ruled]}>
          <UndoButton />
          <RedoButton />
        </View>
        <View style={[styles.grid, styles.last]}>
          <IconButton
            icon={Settings}
            label={t('moreOptions')}
            aria-expanded={opened === 'options'}
            active={opened === 'options'}
            onPress={onOptions}
          />
          {pages}
          <FingerSwitch />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, borderRadius: radius.card, backgroundColor: colors.card, ...shadow },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  grid: { width: 2 * MIN_TARGET, flexDirection: 'row', flexWrap: 'wrap' },
  bar: { justifyContent: 'space-evenly', paddingHorizontal: 0 },
  toolsInBar: { flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  shortRail: { width: 2 * (MIN_TARGET + space.xs), alignSelf: 'flex-start' },
  tallRail: { flexGrow: 1, gap: space.sm, paddingVertical: space.xs },
  ruled: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  last: { marginTop: 'auto' },
  opener: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  open: { backgroundColor: colors.tint },
  pageNumber: {
    minWidth: space.xl,
    paddingHorizontal: 2,
    paddingVertical: 3,
    borderRadius: space.xs,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  },
});
