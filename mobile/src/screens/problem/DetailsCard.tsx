import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { subjectOptions } from '../../components/subjectOptions';
import { TextField } from '../../components/TextField';
import { useFormFactor } from '../../lib/useFormFactor';
import type { ProblemForm } from './useProblemForm';

/** The title and the subject. Each follows its suggestion until the student changes it. */
export function DetailsCard({ form: { fields, suggested } }: { form: ProblemForm }): ReactElement {
  const { t } = useTranslation('problem');
  const { isTablet } = useFormFactor();
  const {
    field: { ref: titleRef, value: title, onChange: setTitle },
    fieldState,
  } = useController({ control: fields.control, name: 'title' });
  const { field: subject } = useController({ control: fields.control, name: 'subject' });
  return (
    <Card>
      <TextField
        ref={titleRef}
        label={t('title')}
        value={title ?? suggested.title}
        placeholder={suggested.title}
        onChangeText={setTitle}
        error={fieldState.error?.message}
        returnKeyType="done"
      />
      <AppText variant="label" color="secondary">
        {t('subject')}
      </AppText>
      <ChipGroup
        label={t('subject')}
        options={subjectOptions().map((option) => (isTablet ? option : { ...option, icon: undefined }))}
        value={subject.value ?? suggested.subject}
        onChange={subject.onChange}
      />
    </Card>
  );
}
