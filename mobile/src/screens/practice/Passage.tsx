import type { Reference } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RichText } from '../../components/richText';
import { colors, radius, space } from '../../lib/theme';
import { aroundExcerpt } from './references';

/** A question's excerpt, highlighted in the text around it. Typeset Markdown cannot be marked mid-line, so there it is a block. */
export function Passage({
  reference,
  isMarkdown,
}: {
  reference: Reference;
  isMarkdown: boolean;
}): ReactElement {
  const { heading, excerpt } = reference;
  const { before, after } = aroundExcerpt(reference);
  return (
    <View style={styles.passage}>
      {!!heading && <AppText variant="heading">{heading}</AppText>}
      {isMarkdown ? (
        <>
          {before.trim() !== '' && <RichText text={before} color="secondary" />}
          <View testID="excerpt" style={[styles.marked, styles.block]}>
            <RichText text={excerpt} />
          </View>
          {after.trim() !== '' && <RichText text={after} color="secondary" />}
        </>
      ) : (
        <AppText selectable color="secondary">
          {before}
          <AppText testID="excerpt" style={styles.marked}>
            {excerpt}
          </AppText>
          {after}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: space.sm },
  marked: { backgroundColor: colors.highlight },
  block: { padding: space.md, borderRadius: radius.field },
});
