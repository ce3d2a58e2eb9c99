import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { flushAllSaves } from '../notebook/autosave';

export function CrashScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const [ink, setInk] = useState<'saving' | 'saved' | 'unsaved'>('saving');
  useEffect(() => void flushAllSaves().then((saved) => setInk(saved ? 'saved' : 'unsaved')), []);
  return (
    <Screen scroll>
      <EmptyState mood="sorry" title={t('crash.title')} message={t(`crash.${ink}`)}>
        <Button label={t('crash.back')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
