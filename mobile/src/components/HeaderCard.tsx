import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../lib/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** The top of a tab: its title and main action, then its filters. */
export function HeaderCard({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactElement {
  return (
    <Card>
      <View style={styles.top}>
        <AppText role="heading" variant="pageTitle" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { flexShrink: 1 },
});
