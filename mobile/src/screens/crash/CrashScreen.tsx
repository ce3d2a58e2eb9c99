import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currentWorkspace } from '../../app/workspace/workspace';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const [ink, setInk] = useState<'saving' | 'saved' | 'unsaved'>('saving');
  useEffect(
    () =>
      void currentWorkspace()
        .notebooks.saveAll()
        .then((saved) => setInk(saved ? 'saved' : 'unsaved')),
    [],
  );
  return (
    <Screen scroll>
      <EmptyState mood="sorry" title={t('crash.title')} message={t(`crash.${ink}`)}>
        <Button label={t('crash.back')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
