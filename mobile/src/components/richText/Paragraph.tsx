import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { colors, fonts, space } from '../../lib/theme';
import { AppText } from '../AppText';
import { CODE_FONT, CodeBlock } from './CodeBlock';
import { Formula } from './Formula';
import { wordsOf, type Inline, type Line } from './lines';
import type { Look } from './look';

/** Maths that has no delimiters was not typed with TeX's small inline fractions in mind. */
const isDelimited = (source: string): boolean => /^(?:\$|\\\()/.test(source);

function Item({ item, ...look }: Look & { item: Inline }): ReactElement {
  if (item.kind === 'maths') {
    return <Formula latex={item.latex} source={item.source} display={!isDelimited(item.source)} {...look} />;
  }
  const { href } = item;
  return (
    <AppText
      {...look}
      role={href ? 'link' : undefined}
      onPress={href ? () => void Linking.openURL(href).catch(() => undefined) : undefined}
      style={[
        styles.shrink,
        item.em && styles.em,
        item.strong && styles.strong,
        item.code && styles.code,
        !!href && styles.link,
      ]}
    >
      {item.text}
    </AppText>
  );
}

function TextLine({ line, ...look }: Look & { line: Inline[] }): ReactElement {
  const items = (group: Inline[]): ReactElement[] =>
    group.map((item, at) => <Item key={at} item={item} {...look} />);
  if (line.every((item) => item.kind === 'text')) return <AppText {...look}>{items(line)}</AppText>;
  // A view inside a text cannot hang below the baseline on iOS or Android, so the words are laid out as boxes.
  return (
    <View
      accessible={!line.some((item) => item.kind === 'text' && item.href)}
      style={[styles.row, styles.wrap]}
    >
      {wordsOf(line).map((word, at) =>
        word.length === 1 && word[0] ? (
          <Item key={at} item={word[0]} {...look} />
        ) : (
          <View key={at} style={[styles.row, styles.shrink]}>
            {items(word)}
          </View>
        ),
      )}
    </View>
  );
}

export function Paragraph({ lines, ...look }: Look & { lines: Line[] }): ReactElement {
  return (
    <View style={styles.paragraph}>
      {lines.map((line, at) => {
        if (Array.isArray(line)) return <TextLine key={at} line={line} {...look} />;
        if (line.kind === 'code') return <CodeBlock key={at} code={line.code} />;
        return (
          <View key={at} style={styles.display}>
            <Formula latex={line.latex} source={line.source} display {...look} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  wrap: { flexWrap: 'wrap' },
  shrink: { maxWidth: '100%', flexShrink: 1 },
  display: { alignItems: 'center', paddingVertical: space.xs },
  strong: { fontFamily: fonts.bold },
  em: { fontFamily: fonts.italic },
  code: { fontFamily: CODE_FONT, backgroundColor: colors.inset },
  link: { color: colors.strong, textDecorationLine: 'underline' },
});
