import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../lib/theme';
import { Mascot, type MascotMood } from './Mascot';

interface Props extends PropsWithChildren {
  mood?: MascotMood;
  /** Centred above a large mascot, for a screen that has nothing else on it. */
  stacked?: boolean;
}

/** A speech bubble whose tail points at the mascot. */
export function TutorBubble({ mood, stacked, children }: Props): ReactElement {
  return (
    <View style={stacked ? styles.stacked : styles.beside}>
      <Mascot mood={mood} size={stacked ? 104 : 40} />
      <View style={[styles.bubble, stacked ? styles.bubbleAbove : styles.bubbleBeside]}>
        <View style={[styles.tail, stacked ? styles.tailDown : styles.tailLeft]} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stacked: { flexDirection: 'column-reverse', alignItems: 'center', gap: space.lg, maxWidth: '100%' },
  bubble: {
    gap: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.card,
  },
  bubbleBeside: { flex: 1, padding: space.md },
  bubbleAbove: { maxWidth: '100%', paddingHorizontal: space.xxl, paddingVertical: space.xl },
  tail: {
    position: 'absolute',
    width: 12,
    height: 12,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.card,
  },
  tailLeft: { left: -7, top: space.lg, transform: [{ rotate: '45deg' }] },
  tailDown: { bottom: -7, alignSelf: 'center', transform: [{ rotate: '-45deg' }] },
});
