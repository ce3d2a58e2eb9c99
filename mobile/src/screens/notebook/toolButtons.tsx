import type { ToolName } from '@whiteboard/ink';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Lasso from 'lucide-react-native/icons/lasso';
import Pen from 'lucide-react-native/icons/pen';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useNotebook, useNotebookState } from '../../app/notebook/NotebookContext';
import { nibToolOf, restyleNib, usePreferences } from '../../app/notebook/preferences';
import { tick } from '../../app/notebook/useNotebookScreen';
import { INK_COLORS, NIB_WIDTHS, type InkColor, type NibWidth } from '../../canvas/look';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, radius } from '../../lib/theme';

const TOOL_ICONS = { pen: Pen, highlighter: Highlighter, eraser: Eraser, lasso: Lasso };
/** How thick each width's sample is drawn, in points. */
const SAMPLE_THICKNESS = { thin: 2, medium: 5, thick: 9 };

interface GroupProps {
  style?: StyleProp<ViewStyle>;
}

const withTick = (action: () => void) => () => {
  tick();
  action();
};

export function ToolChoices({ style }: GroupProps): ReactElement {
  const { t } = useTranslation('notebook');
  const chosen = usePreferences((preferences) => preferences.tool);
  return (
    <View role="radiogroup" aria-label={t('toolbar')} style={style}>
      {(Object.keys(TOOL_ICONS) as ToolName[]).map((tool) => (
        <IconButton
          key={tool}
          role="radio"
          aria-checked={tool === chosen}
          active={tool === chosen}
          icon={TOOL_ICONS[tool]}
          label={t(`tools.${tool}`)}
          onPress={withTick(() => usePreferences.setState({ tool }))}
        />
      ))}
    </View>
  );
}

export function Swatch({ color, ringed }: { color: string; ringed: boolean }): ReactElement {
  return (
    <View style={[styles.ring, ringed && { borderColor: color }]}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </View>
  );
}

export function ColourChoices({ style }: GroupProps): ReactElement {
  const { t } = useTranslation('notebook');
  const tool = usePreferences(nibToolOf);
  const chosen = usePreferences((preferences) => preferences[tool].color);
  return (
    <View role="radiogroup" aria-label={t('colour')} style={style}>
      {(Object.keys(INK_COLORS) as InkColor[]).map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === chosen}
          label={t(`colours.${color}`)}
          style={styles.choice}
          onPress={withTick(() => restyleNib({ color }))}
        >
          <Swatch color={INK_COLORS[color][tool]} ringed={color === chosen} />
        </Touchable>
      ))}
    </View>
  );
}

export function WidthChoices({ style }: GroupProps): ReactElement {
  const { t } = useTranslation('notebook');
  const chosen = usePreferences((preferences) => preferences[nibToolOf(preferences)].width);
  return (
    <View role="radiogroup" aria-label={t('width')} style={style}>
      {(Object.keys(NIB_WIDTHS) as NibWidth[]).map((width) => (
        <Touchable
          key={width}
          role="radio"
          aria-checked={width === chosen}
          label={t(`widths.${width}`)}
          style={[styles.choice, styles.widthChoice, width === chosen && styles.chosen]}
          onPress={withTick(() => restyleNib({ width }))}
        >
          <View
            style={[
              styles.sample,
              { height: SAMPLE_THICKNESS[width] },
              width === chosen && styles.chosenSample,
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

export function UndoButton(): ReactElement {
  const { t } = useTranslation('notebook');
  const { board } = useNotebook();
  const enabled = useNotebookState((state) => state.canUndo);
  return (
    <IconButton icon={Undo} label={t('undo')} disabled={!enabled} onPress={withTick(() => board.undo())} />
  );
}

export function RedoButton(): ReactElement {
  const { t } = useTranslation('notebook');
  const { board } = useNotebook();
  const enabled = useNotebookState((state) => state.canRedo);
  return (
    <IconButton icon={Redo} label={t('redo')} disabled={!enabled} onPress={withTick(() => board.redo())} />
  );
}

/** Appears once a stylus has been seen, as the way back to drawing with a finger. */
export function FingerSwitch({ raised }: { raised?: boolean }): ReactElement | null {
  const { t } = useTranslation('notebook');
  const mode = usePreferences((preferences) => preferences.fingerMode);
  if (mode === 'auto') return null;
  const draws = mode === 'draws';
  return (
    <IconButton
      role="switch"
      aria-checked={draws}
      active={draws}
      raised={raised}
      icon={Pointer}
      label={t('fingerDraws')}
      onPress={withTick(() => usePreferences.setState({ fingerMode: draws ? 'pans' : 'draws' }))}
    />
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  widthChoice: { flexGrow: 1 },
  chosen: { backgroundColor: colors.tint },
  ring: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
  swatch: { width: 22, height: 22, borderRadius: radius.pill },
  sample: { width: '55%', borderRadius: radius.pill, backgroundColor: colors.secondary },
  chosenSample: { backgroundColor: colors.strong },
});
