import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currentWorkspace } from '../../app/workspace/workspace';
import { exportBackup } from '../../backup/exportBackup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';

export function ExportBackup(): ReactElement {
  const { t } = useTranslation('settings');
  const [share, setShare] = useState(0);
  const backup = useMutation({
    async mutationFn() {
      setShare(0);
      const { notebooks, handwriting } = currentWorkspace();
      await notebooks.saveAll();
      await handwriting.aheadOfBackground(() => exportBackup(setShare));
    },
  });
  return (
    <>
      <Button
        kind="secondary"
        icon={Share}
        label={t('data.export')}
        busy={backup.isPending}
        onPress={() => backup.mutate()}
      />
      {backup.isPending && <ProgressBar label={t('data.exporting')} share={share} />}
      {backup.isError && <Banner tone="danger" message={t('data.exportFailed')} />}
    </>
  );
}
