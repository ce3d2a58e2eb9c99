import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, shadow, space } from '../lib/theme';
import { Banner } from './Banner';

const config: ToastConfig = {
  notice: ({ text1 = '', props, isVisible }) =>
    isVisible && (
      <View aria-live="polite" style={styles.notice}>
        <Banner message={text1} tone={props.tone} />
      </View>
    ),
};

/** Shows what `notify` is given. */
export function Notices(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + space.md} />;
}

const styles = StyleSheet.create({
  notice: { width: '90%', maxWidth: 480, borderRadius: radius.field, ...shadow },
});
