import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, MIN_TARGET } from '../../lib/theme';
import { CORNERS, type Corner, type Frame, type Grip, type Size } from './cropGeometry';

/** Room around the picture for the half of each handle that lies outside it. */
export const HANDLE_ROOM = MIN_TARGET / 2;
const BRACKET = { length: 22, thickness: 4 };
/** How far one swipe of a screen reader moves a corner, as a fraction of the picture. */
const NUDGE = 0.05;

interface Props {
  /** Of the picture on screen. */
  size: Size;
  frame: Frame;
  onGrab: () => void;
  /** The distance from where it was grabbed, as fractions of the picture. */
  onDrag: (grip: Grip, dx: number, dy: number) => void;
}

function Draggable({
  grip,
  size,
  onGrab,
  onDrag,
  ...view
}: Omit<Props, 'frame'> & ViewProps & { grip: Grip }) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`crop-${grip}`)
        .runOnJS(true)
        .minDistance(0)
        .onBegin(onGrab)
        .onUpdate((event) => onDrag(grip, event.translationX / size.width, event.translationY / size.height)),
    [grip, onGrab, onDrag, size.width, size.height],
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}

/** Lies over the picture and `HANDLE_ROOM` around it. */
export function CropFrame({ frame, ...drag }: Props): ReactElement {
  const { t } = useTranslation('capture');
  const { width, height } = drag.size;
  const [left, right] = [frame.left * width, frame.right * width];
  const [top, bottom] = [frame.top * height, frame.bottom * height];
  const masks = [
    { left: 0, top: 0, width, height: top },
    { left: 0, top: bottom, width, height: height - bottom },
    { left: 0, top, width: left, height: bottom - top },
    { left: right, top, width: width - right, height: bottom - top },
  ];
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.picture}>
        {masks.map((mask, at) => (
          <View key={at} style={[styles.mask, mask]} />
        ))}
        <Draggable
          {...drag}
          grip="whole"
          style={[styles.outline, { left, top, width: right - left, height: bottom - top }]}
        />
      </View>
      {(Object.keys(CORNERS) as Corner[]).map((corner) => {
        const [side, end] = CORNERS[corner];
        const inwards = { x: side === 'left' ? 1 : -1, y: end === 'top' ? 1 : -1 };
        return (
          <Draggable
            {...drag}
            key={corner}
            grip={corner}
            accessible
            role="slider"
            aria-label={t(`crop.corners.${corner}`)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * (side === 'left' ? frame.left : 1 - frame.right))}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => {
              const step = nativeEvent.actionName === 'increment' ? NUDGE : -NUDGE;
              drag.onGrab();
              drag.onDrag(corner, step * inwards.x, step * inwards.y);
            }}
            style={[styles.handle, { left: frame[side] * width, top: frame[end] * height }]}
          >
            <View style={[styles.turned, { transform: [{ scaleX: inwards.x }, { scaleY: inwards.y }] }]}>
              <View style={styles.bracket} />
            </View>
          </Draggable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, margin: HANDLE_ROOM },
  mask: { position: 'absolute', backgroundColor: colors.scrim },
  outline: { position: 'absolute', borderWidth: 2, borderColor: colors.card },
  handle: { position: 'absolute', width: MIN_TARGET, height: MIN_TARGET },
  turned: { flex: 1, padding: HANDLE_ROOM - BRACKET.thickness },
  bracket: {
    width: BRACKET.length,
    height: BRACKET.length,
    borderTopWidth: BRACKET.thickness + 1,
    borderLeftWidth: BRACKET.thickness + 1,
    borderColor: colors.accent,
  },
});
