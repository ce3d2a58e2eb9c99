import { toReadable } from '@whiteboard/maths/typed';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { colors, space, typography } from '../../lib/theme';
import { AppText } from '../AppText';
import type { Look } from './look';
import { useTypeset } from './useTypeset';

/** TeX's letters are smaller than the text's at the same size. */
const MATHS_SCALE = 1.12;
const LARGEST_FONT_SCALE = 2;
const MARGIN = 2;

interface Props extends Look {
  latex: string;
  /** What was typed, which is shown when the LaTeX is broken. */
  source: string;
  /** Full-size fractions and sums. */
  display: boolean;
}

/** One formula. In a row aligned by baseline it sits on the baseline; where it does not fit it scrolls. */
export const Formula = memo(function Formula({ latex, source, display, ...look }: Props): ReactElement {
  const typeset = useTypeset();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(Infinity);
  if (!typeset) return <AppText {...look}>{toReadable(source)}</AppText>;
  const drawing = typeset(latex, display);
  if (!drawing) {
    return (
      <AppText {...look} style={styles.shrink}>
        {source}
      </AppText>
    );
  }

  const em =
    typography[look.variant ?? 'body'].fontSize * Math.min(fontScale, LARGEST_FONT_SCALE) * MATHS_SCALE;
  const size = { width: drawing.width * em, height: drawing.height * em };
  const scrolls = room < size.width - 1;
  const picture = (
    <View accessible role="img" aria-label={toReadable(source)} style={size}>
      <SvgXml xml={drawing.svg} {...size} color={colors[look.color ?? 'text']} />
    </View>
  );
  return (
    <View
      style={[
        styles.shrink,
        { width: size.width, height: size.height + 2 * MARGIN + (scrolls ? space.sm : 0) },
      ]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width)}
    >
      {/* A box takes its baseline from the bottom edge of its first child. */}
      <View style={{ height: drawing.ascent * em + MARGIN }} />
      <View style={styles.over}>
        {scrolls ? (
          <ScrollView horizontal persistentScrollbar nestedScrollEnabled tabIndex={0}>
            {picture}
          </ScrollView>
        ) : (
          picture
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  shrink: { maxWidth: '100%', flexShrink: 1 },
  over: { ...StyleSheet.absoluteFill, top: MARGIN },
});
