import { withSymbol, type Reading } from '@whiteboard/handwriting';
import { toReadable } from '@whiteboard/maths/typed';
import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toTyped } from '../../../app/reading/toTyped';
import { writingOf } from '../../../app/reading/workingLines';
import { useDraft } from '../../../app/tutor/tutorState';
import type { Answer, DoubtfulLine } from '../../../app/tutor/useConfirmation';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space } from '../../../lib/theme';
import { InkPicture } from './InkPicture';
import { MathsField } from './MathsField';
import { SymbolPicker } from './SymbolPicker';
import { glyphsOfSymbol, glyphsThatDiffer, strokesOf, symbolAtGlyph, symbolAtInk } from './symbolPlaces';
import { TypesetReading, useDrawing } from './TypesetReading';

const NO_READING: Reading = { latex: '', symbols: [] };

function OtherReadings({
  beside,
  others,
  onPick,
}: {
  beside: string;
  others: Reading[];
  onPick: (reading: Reading) => void;
}) {
  const { t } = useTranslation('tutor');
  const shown = useDrawing(beside)?.glyphs ?? [];
  return (
    <View role="group" aria-label={t('confirm.others')} style={styles.others}>
      <AppText variant="label" color="secondary" style={styles.whole}>
        {t('confirm.others')}
      </AppText>
      {others.map((other) => (
        <Touchable
          key={other.latex}
          label={t('confirm.iWrote', { text: toReadable(other.latex) })}
          style={styles.other}
          onPress={() => onPick(other)}
        >
          <TypesetReading
            size="small"
            text={other.latex}
            highlight={(glyphs) => glyphsThatDiffer(glyphs, shown)}
          />
        </Touchable>
      ))}
    </View>
  );
}

interface Props {
  name: string;
  /** Among the lines that are asked, which may not all be in view. */
  place: { number: number; of: number };
  line: DoubtfulLine;
  /** What the student last answered, if they have come back to change it. */
  earlier?: Answer;
  typing: boolean;
  onTyping: (typing: boolean) => void;
  onAnswer: (answer: Answer, byEnter?: boolean) => void;
}

/** Asks what one line says: the ink beside its reading, with other readings, rival symbols and, last, a field. */
export function DoubtCard({ name, place, line, earlier, typing, onTyping, onAnswer }: Props): ReactElement {
  const { t } = useTranslation('tutor');
  const [reading, setReading] = useState(
    earlier?.text
      ? (earlier.reading ?? { ...NO_READING, latex: earlier.text })
      : (line.choices[0] ?? NO_READING),
  );
  const [picked, setPicked] = useState<number>();
  const [typed, setTyped] = useDraft(line.asked.key);
  const { latex, symbols } = reading;
  const writing = writingOf(line);
  const hasField = typing || typed !== undefined || !latex;
  const text = typed ?? latex;
  const preview = useDeferredValue(text);
  const canPick = !hasField && symbols.length > 0;
  const symbol = canPick && picked !== undefined ? symbols[picked] : undefined;
  const others = line.choices.filter((choice) => choice.latex !== latex).slice(0, 3);
  const confirm = (byEnter?: boolean) =>
    text.trim() && onAnswer(typed === undefined ? { text: latex, reading } : { text: typed }, byEnter);
  function stopTyping() {
    setTyped(undefined);
    setReading(line.choices[0]!);
    onTyping(false);
  }
  const link = (label: string, onPress: () => void) => (
    <Button compact kind="plain" label={label} style={styles.link} onPress={onPress} />
  );

  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="itemTitle">
          {name}
        </AppText>
        {place.of > 1 && <Pill text={t('confirm.place', place)} />}
      </View>
      <View style={styles.pair}>
        {line.strokes.length > 0 && (
          <View style={[styles.half, styles.paper]}>
            <InkPicture
              size="large"
              line={line.lineId}
              strokes={line.strokes}
              picked={symbol && strokesOf(symbol, writing)}
              onTap={canPick ? (point) => setPicked(symbolAtInk(symbols, writing, point)) : undefined}
            />
          </View>
        )}
        <View testID="reading" style={styles.half}>
          {preview.trim() ? (
            <TypesetReading
              size="large"
              text={preview}
              highlight={symbol && ((glyphs) => glyphsOfSymbol(symbols, writing, glyphs, picked!))}
              onTap={canPick ? (glyph) => setPicked(symbolAtGlyph(symbols, writing, glyph)) : undefined}
            />
          ) : (
            <AppText variant="small" color="secondary" centered>
              {t(latex ? 'confirm.previewEmpty' : 'confirm.unreadable')}
            </AppText>
          )}
        </View>
      </View>
      {symbol && picked !== undefined && (
        <SymbolPicker
          symbols={symbols}
          index={picked}
          onMove={setPicked}
          onPick={(label) => {
            setReading(withSymbol(reading, picked, label));
            setPicked(undefined);
          }}
        />
      )}
      {hasField && (
        <MathsField
          label={name}
          text={typed ?? toTyped(latex)}
          active={typing}
          onChange={setTyped}
          onFocus={() => onTyping(true)}
          onEnter={() => confirm(true)}
        />
      )}
      <Button icon={Check} label={t('confirm.yes')} disabled={!text.trim()} onPress={() => confirm()} />
      {!hasField && !symbol && others.length > 0 && (
        <OtherReadings
          beside={latex}
          others={others}
          onPick={(other) => onAnswer({ text: other.latex, reading: other })}
        />
      )}
      <View style={styles.links}>
        {canPick &&
          (symbol
            ? link(t('confirm.showOthers'), () => setPicked(undefined))
            : link(t('confirm.fixSymbol'), () => setPicked(0)))}
        {!hasField && link(t('confirm.type'), () => onTyping(true))}
        {hasField &&
          line.strokes.length > 0 &&
          line.choices.length > 0 &&
          link(t('confirm.showOthers'), stopTyping)}
        {link(t('confirm.leaveOut'), () => onAnswer({ text: '' }))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  half: {
    flexGrow: 1,
    flexBasis: 260,
    minWidth: 0,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
  },
  paper: { backgroundColor: colors.page },
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  whole: { width: '100%' },
  other: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  link: { paddingHorizontal: space.xs },
});
