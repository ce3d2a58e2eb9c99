import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openWorkspace } from '../app/workspace/openWorkspace';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { fontFiles } from '../lib/fontFiles';
import { claimStorage } from '../storage/claimStorage';
import { NewerDatabaseError } from '../storage/migrations';

type Startup =
  { step: 'opening' | 'otherTab' | 'failed' | 'newer' } | { step: 'ready'; welcomeSessionId?: string };

async function start(report: (startup: Startup) => void): Promise<void> {
  try {
    const [welcomeSessionId] = await Promise.all([
      claimStorage(() => report({ step: 'otherTab' })).then(openWorkspace),
      // The system's font is no reason to keep a student from their work.
      loadAsync(fontFiles).catch(() => undefined),
    ]);
    report({ step: 'ready', welcomeSessionId });
  } catch (error) {
    report({ step: error instanceof NewerDatabaseError ? 'newer' : 'failed' });
  }
}

interface Props {
  children: (welcomeSessionId: string | undefined) => ReactElement;
}

export function StartupGate({ children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [startup, setStartup] = useState<Startup>({ step: 'opening' });
  useEffect(() => void start(setStartup), []);

  if (startup.step === 'ready') return children(startup.welcomeSessionId);
  if (startup.step === 'opening') return null;
  return (
    <Screen scroll>
      <EmptyState
        title={t(startup.step === 'otherTab' ? 'startup.otherTabTitle' : 'startup.failedTitle')}
        message={t(`startup.${startup.step}`)}
      >
        {startup.step === 'failed' && <Button label={t('retry')} onPress={() => void start(setStartup)} />}
      </EmptyState>
    </Screen>
  );
}
