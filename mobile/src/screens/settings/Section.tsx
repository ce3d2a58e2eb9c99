import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { space } from '../../lib/theme';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  status?: ReactNode;
}

export function Section({ icon, title, status, children }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.top}>
        <IconTile icon={icon} size={36} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {status}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
