import Toast from 'react-native-toast-message';
import type { Tone } from './theme';

export function notify(message: string, tone: Tone = 'info'): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'danger' ? 7000 : 4000,
  });
}
