import type { Point } from '@whiteboard/ink';
import { toLatex, toReadable } from '@whiteboard/maths/typed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { MathLine } from '../../../components/richText';
import type { Drawing, Glyph } from '../../../components/richText/typeset';
import { useTypeset } from '../../../components/richText/useTypeset';
import { TapArea } from '../../../components/TapArea';
import { colors } from '../../../lib/theme';
import { useFormFactor } from '../../../lib/useFormFactor';

const EM = { large: 27, small: 19 };
/** In ems. A longer formula scrolls, since shrinking it to fit would make it too small to check. */
const WIDEST_FITTED = 24;

export function useDrawing(text: string): Drawing | undefined {
  return useTypeset()?.(toLatex(text), true);
}

interface Props {
  text: string;
  size: keyof typeof EM;
  /** The glyphs to show in blue. */
  highlight?: (glyphs: readonly Glyph[]) => number[];
  onTap?: (glyph: Glyph) => void;
}

/** A reading that shrinks to fit, with glyphs that can be tapped and picked out. */
export function TypesetReading({ text, size, highlight, onTap }: Props): ReactElement {
  const drawing = useDrawing(text);
  const { textZoom } = useFormFactor();
  if (!drawing || drawing.width > WIDEST_FITTED) return <MathLine text={text} />;
  const { glyphs, width, height } = drawing;
  const blue = highlight?.(glyphs) ?? [];
  let index = 0;
  const xml = drawing.svg.replace(/<path /g, (tag) =>
    blue.includes(index++) ? `${tag}fill="${colors.strong}" ` : tag,
  );

  function tap({ x, y }: Point) {
    const distances = glyphs.map((glyph) => Math.hypot((glyph.x - x) * width, (glyph.y - y) * height));
    const nearest = glyphs[distances.indexOf(Math.min(...distances))];
    if (nearest) onTap?.(nearest);
  }

  return (
    <TapArea
      style={{
        width: width * EM[size] * Math.min(textZoom, 2),
        maxWidth: '100%',
        aspectRatio: width / height,
      }}
      onTap={onTap && tap}
    >
      <View accessible role="img" aria-label={toReadable(text)} style={StyleSheet.absoluteFill}>
        <SvgXml xml={xml} width="100%" height="100%" color={colors.text} />
      </View>
    </TapArea>
  );
}
