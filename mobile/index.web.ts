import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules read the CanvasKit global as they load, so the app is evaluated only after it.
void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would hold back the app's download too
  registerRootComponent((require('./App') as typeof import('./App')).App);
});
