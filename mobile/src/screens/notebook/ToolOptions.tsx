import { MAX_ZOOM, MIN_ZOOM } from '@whiteboard/ink';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNotebook } from '../../app/notebook/NotebookContext';
import { usePreferences } from '../../app/notebook/preferences';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, MIN_TARGET, radius, shadow, space } from '../../lib/theme';
import { ColourChoices, WidthChoices } from './toolButtons';

const WIDTH = 5 * MIN_TARGET + 2 * space.md;

function ZoomControls() {
  const { t } = useTranslation('notebook');
  const { board } = useNotebook();
  const { camera } = board;
  const subscribe = useCallback((changed: () => void) => board.subscribe(changed), [board]);
  const zoom = useSyncExternalStore(subscribe, () => camera.view.zoom);
  const percent = Math.round(zoom * 100);
  return (
    <View style={styles.row}>
      <IconButton
        icon={ZoomOut}
        label={t('zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => camera.zoomBy(Math.SQRT1_2)}
      />
      <Touchable
        label={t('resetZoom', { percent })}
        style={styles.percent}
        onPress={() => camera.zoomBy(1 / zoom)}
      >
        <AppText variant="label">{t('percent', { percent })}</AppText>
      </Touchable>
      <IconButton
        icon={ZoomIn}
        label={t('zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => camera.zoomBy(Math.SQRT2)}
      />
    </View>
  );
}

/** A card over the page's corner by the tools. It closes as soon as the page is touched. */
export function ToolOptions({ withNib, onClose }: { withNib: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('notebook');
  const { board } = useNotebook();
  const side = usePreferences((preferences) => preferences.toolSide);
  useEffect(() => board.subscribe((event) => event === 'gestureStart' && onClose()), [board, onClose]);
  return (
    <View style={[styles.place, side === 'right' && styles.onRight]}>
      <View style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          {withNib && <ColourChoices style={styles.colours} />}
          {withNib && <WidthChoices style={styles.row} />}
          <ZoomControls />
          <Button
            compact
            kind="secondary"
            icon={ArrowLeftRight}
            label={t(`moveTools.${side}`)}
            onPress={() => usePreferences.setState({ toolSide: side === 'left' ? 'right' : 'left' })}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    inset: space.sm,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  onRight: { alignItems: 'flex-end' },
  card: {
    width: WIDTH,
    maxHeight: '100%',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadow,
  },
  content: { gap: space.xs, padding: space.md },
  colours: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  row: { flexDirection: 'row' },
  percent: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
