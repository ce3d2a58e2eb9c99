import { DIFFICULTIES, LIMITS } from '@whiteboard/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { space } from '../../lib/theme';
import type { SetOptions } from '../../storage/practice';
import type { SetForm } from './setForm';

type FormControl = Control<SetForm, unknown, SetOptions>;

interface NumberFieldProps {
  control: FormControl;
  name: 'count' | 'from' | 'to';
  hint?: string;
  placeholder?: string;
}

function NumberField({ control, name, ...rest }: NumberFieldProps): ReactElement {
  const { t } = useTranslation('practice');
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.fill}>
      <TextField
        {...rest}
        selectTextOnFocus
        inputMode="numeric"
        hideLabel={name === 'count'}
        label={t(`generate.${name}`)}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        style={name === 'count' && styles.centred}
      />
    </View>
  );
}

export function SetFields({ control, pages }: { control: FormControl; pages: number | null }): ReactElement {
  const { t } = useTranslation('practice');
  const { field: count } = useController({ control, name: 'count' });
  const { field: difficulty } = useController({ control, name: 'difficulty' });
  const { minQuestions: min, maxQuestions: max } = LIMITS;
  const current = Math.round(Number(count.value)) || 0;
  const step = (by: number): void => count.onChange(String(Math.min(max, Math.max(min, current + by))));

  return (
    <>
      <View style={styles.group}>
        <AppText variant="label" color="secondary">
          {t('generate.countHeading', { min, max })}
        </AppText>
        <View style={styles.row}>
          <IconButton
            active
            icon={Minus}
            label={t('generate.fewer')}
            disabled={current <= min}
            style={styles.step}
            onPress={() => step(-1)}
          />
          <NumberField control={control} name="count" />
          <IconButton
            active
            icon={Plus}
            label={t('generate.more')}
            disabled={current >= max}
            style={styles.step}
            onPress={() => step(1)}
          />
        </View>
      </View>
      <View style={styles.group}>
        <AppText variant="label" color="secondary">
          {t('generate.difficulty')}
        </AppText>
        <ChipGroup
          label={t('generate.difficulty')}
          options={DIFFICULTIES.map((value) => ({ value, label: t(`difficulties.${value}`) }))}
          value={difficulty.value}
          onChange={difficulty.onChange}
        />
      </View>
      {pages !== null && pages > 1 && (
        <View style={styles.group}>
          <View style={styles.row}>
            <NumberField control={control} name="from" placeholder="1" />
            <NumberField control={control} name="to" placeholder={String(pages)} />
          </View>
          <AppText variant="caption" color="muted">
            {t('generate.rangeHint')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  group: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  step: { width: 56, height: 48 },
  centred: { textAlign: 'center' },
});
