import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../lib/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** A bullet point with an icon for its bullet. */
export function IconLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <IconTile icon={icon} size={32} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
