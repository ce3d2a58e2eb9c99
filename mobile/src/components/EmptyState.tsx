import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../lib/theme';
import { AppText } from './AppText';
import type { MascotMood } from './Mascot';
import { TutorBubble } from './TutorBubble';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  mood?: MascotMood;
}

/** An empty, waiting or failed screen. Its children say what to do next. */
export function EmptyState({ title, message, mood, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <TutorBubble stacked mood={mood}>
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondary" centered>
            {message}
          </AppText>
        )}
      </TutorBubble>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
  },
});
