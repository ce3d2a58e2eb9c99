import { AppState } from 'react-native';
import { currentWorkspace } from './workspace';

/** From now on, saves at once whenever the app leaves the foreground, after which it may be killed. */
export async function guardInk(): Promise<void> {
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') void currentWorkspace().notebooks.saveAll();
  });
}
