import type { ReactElement } from 'react';
import { CrashBoundary } from './src/screens/crash/CrashBoundary';
import { Providers } from './src/shell/Providers';
import { RootNavigator } from './src/shell/RootNavigator';
import { StartupGate } from './src/shell/StartupGate';

export function App(): ReactElement {
  return (
    <Providers>
      <StartupGate>
        {(welcomeSessionId) => (
          <CrashBoundary>
            {(recovered) => <RootNavigator welcomeSessionId={welcomeSessionId} afterCrash={recovered} />}
          </CrashBoundary>
        )}
      </StartupGate>
    </Providers>
  );
}
