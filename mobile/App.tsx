import type { ReactElement } from 'react';
import { Providers } from './src/app/Providers';
import { StartupGate } from './src/app/StartupGate';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/crash/CrashBoundary';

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
