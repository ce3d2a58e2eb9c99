import type { ReactElement } from 'react';
import { Providers } from './src/app/Providers';
import { StartupGate } from './src/app/StartupGate';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App(): ReactElement {
  return (
    <Providers>
      <StartupGate>{(welcomeSessionId) => <RootNavigator welcomeSessionId={welcomeSessionId} />}</StartupGate>
    </Providers>
  );
}
