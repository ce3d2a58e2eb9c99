import { NavigationContainer } from '@react-navigation/native';
import { configure, render } from '@testing-library/react-native';
import { createStandIn } from '@whiteboard/contract/stand-in';
import type { ReactElement } from 'react';
import { currentWorkspace, startNewWorkspace } from '../app/workspace/workspace';
import { persistedStoresLoaded } from '../lib/persistedStore';
import { queryClient } from '../lib/queryClient';
import { Providers } from '../shell/Providers';
import { database } from '../storage/database';
import { migrate } from '../storage/migrations';
import { wipeWorkspace } from '../storage/wipe';

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

/** An empty, migrated database and file store. */
export async function freshWorkspace() {
  await persistedStoresLoaded();
  await migrate(database);
  await currentWorkspace().close();
  await wipeWorkspace();
  startNewWorkspace();
  queryClient.clear();
}

export const flushAllSaves = () => currentWorkspace().notebooks.saveAll();
export const holdNotebook = (sessionId: string) => currentWorkspace().notebooks.hold(sessionId);

/** Puts the spec's stand-in server behind `fetch`. */
export function connectStandIn() {
  const standIn = createStandIn();
  globalThis.fetch = standIn.fetch as typeof fetch;
  return standIn;
}

export function renderInApp(ui: ReactElement) {
  return render(
    <Providers>
      <NavigationContainer>{ui}</NavigationContainer>
    </Providers>,
  );
}
