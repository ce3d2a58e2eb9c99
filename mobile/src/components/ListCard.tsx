import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET, radius, space } from '../lib/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  title: string;
  preview?: ReactNode;
  footer?: ReactNode;
  /** A control in the top corner. It lies beside the card's own button, not inside it. */
  action?: ReactNode;
  /** Without it the card is no button, and its footer may hold controls. */
  onPress?: () => void;
}

export function ListCard({ icon, title, preview, footer, action, onPress }: Props): ReactElement {
  const content = (
    <>
      <View style={[styles.top, action != null && styles.besideAction]}>
        <IconTile icon={icon} size={36} />
        <AppText variant="itemTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.preview}>
        {typeof preview === 'string' ? (
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {preview}
          </AppText>
        ) : (
          preview
        )}
      </View>
      {footer != null && <View style={styles.footer}>{footer}</View>}
    </>
  );
  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable label={title} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action != null && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, gap: space.sm, padding: space.lg, borderRadius: radius.card },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  besideAction: { paddingRight: MIN_TARGET - space.sm },
  title: { flex: 1 },
  preview: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: { position: 'absolute', top: space.md, right: space.xs },
});
