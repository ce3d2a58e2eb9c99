import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AstRenderer,
  MarkdownIt,
  parser,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { colors, space } from '../../lib/theme';
import { AppText } from '../AppText';
import { linesOf } from './lines';
import type { Look } from './look';
import { toMarkdown, type Embedded } from './markdownSource';
import { Paragraph } from './Paragraph';

/** Only what is listed is Markdown. HTML, images, entities and references stay as the text that they are. */
const markdownIt = MarkdownIt('zero').enable(
  'paragraph heading list blockquote hr table newline escape emphasis link'.split(' '),
);
markdownIt.validateLink = (url) => /^https?:\/\//i.test(url);
// The library ends a paragraph at a hard break, and throws when that falls inside emphasis.
markdownIt.core.ruler.push('soften_breaks', ({ tokens }) => {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'hardbreak') token.type = 'softbreak';
  }
  return true;
});

const styles = StyleSheet.create({
  stack: { flexShrink: 1, gap: space.sm },
  list: { gap: space.xs },
  item: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  quote: { gap: space.sm, paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.highlight },
  rule: { height: 1, backgroundColor: colors.border },
  tableRow: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  cell: { flex: 1, padding: space.xs },
});

const BOXES = {
  paragraph: undefined,
  bullet_list: styles.list,
  ordered_list: styles.list,
  blockquote: styles.quote,
  hr: styles.rule,
  table: undefined,
  thead: undefined,
  tbody: undefined,
  tr: styles.tableRow,
  th: styles.cell,
  td: styles.cell,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, undefined])),
};
/** Drawn by the paragraph that holds them. */
const INLINE = ['inline', 'text', 'strong', 'em', 'link', 'softbreak'];

/** Keyed by position, since the library's own keys are new each time and would remount every formula. */
function rulesFor(embedded: readonly Embedded[], look: Look): RenderRules {
  const rules: Record<string, RenderFunction> = {
    body: (_node, children) => <View style={styles.stack}>{children}</View>,
    list_item: (node, children) => (
      <View key={node.index} style={styles.item}>
        <AppText {...look} aria-hidden>
          •
        </AppText>
        <View style={styles.stack}>{children}</View>
      </View>
    ),
    textgroup: (node, _children, [parent]) => (
      <Paragraph
        key={node.index}
        lines={linesOf(node, embedded)}
        color={look.color}
        variant={/^(?:heading|th$)/.test(parent?.type ?? '') ? 'heading' : look.variant}
      />
    ),
  };
  for (const type of INLINE) rules[type] = () => null;
  for (const [type, style] of Object.entries(BOXES)) {
    rules[type] = (node, children) => (
      <View key={node.index} style={style}>
        {children}
      </View>
    );
  }
  return rules;
}

/** Markdown with maths and code: the one renderer for problems, questions and feedback. */
export const RichText = memo(function RichText({ text, ...look }: Look & { text: string }): ReactElement {
  const { markdown, embedded } = toMarkdown(text);
  const renderer = new AstRenderer(rulesFor(embedded, look), {});
  // The library's types say that a renderer takes one node. It takes the list of them.
  return parser(markdown, renderer.render as never, markdownIt) as ReactElement;
});
