import { BackHandler } from 'react-native';

/** Offers Android's Back to `take`, which returns whether it used it. Returns a way to stop. */
export function onHardwareBack(take: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', take);
  return () => subscription.remove();
}
