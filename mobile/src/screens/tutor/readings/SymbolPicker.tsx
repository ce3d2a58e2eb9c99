import type { ReadSymbol } from '@whiteboard/handwriting';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Formula } from '../../../components/richText/Formula';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space } from '../../../lib/theme';
import { faceOf } from './symbolPlaces';

/** Labels that are not a whole formula by themselves. */
const ALONE: Record<string, string> = { '\\sqrt': '\\surd', '\\circ': '{}^\\circ', "'": "{}'" };

interface Props {
  symbols: readonly ReadSymbol[];
  index: number;
  onMove: (index: number) => void;
  onPick: (label: string) => void;
}

/** What else one symbol could be. The arrows reach each symbol without an exact tap. */
export function SymbolPicker({ symbols, index, onMove, onPick }: Props): ReactElement {
  const { t } = useTranslation('tutor');
  const { label, rivals } = symbols[index]!;
  const others = rivals.filter((rival) => rival !== label);
  return (
    <View role="group" aria-label={t('confirm.rivals')} style={styles.picker}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('confirm.previousSymbol')}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <AppText aria-live="polite" variant="label" color="secondary" centered style={styles.question}>
          {t(others.length > 0 ? 'confirm.symbolIs' : 'confirm.noRivals', { symbol: faceOf(label) })}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('confirm.nextSymbol')}
          disabled={index === symbols.length - 1}
          onPress={() => onMove(index + 1)}
        />
      </View>
      <View style={styles.keys}>
        {others.map((rival) => (
          <Touchable
            key={rival}
            label={t('confirm.changeTo', { symbol: faceOf(rival) })}
            style={styles.key}
            onPress={() => onPick(rival)}
          >
            <Formula latex={ALONE[rival] ?? rival} source={faceOf(rival)} display={false} variant="title" />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: space.md, borderRadius: radius.field, backgroundColor: colors.tint },
  header: { flexDirection: 'row', alignItems: 'center' },
  question: { flex: 1 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  key: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.card,
  },
});
