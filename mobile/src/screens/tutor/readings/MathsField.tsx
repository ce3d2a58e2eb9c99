import { LIMITS } from '@whiteboard/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { MathsKeyRow } from '../../../components/mathsKeys/MathsKeyRow';
import { useCaret } from '../../../components/mathsKeys/useCaret';
import { TextField } from '../../../components/TextField';

interface Props {
  label: string;
  text: string;
  /** It takes the focus, and has the maths keys below it. */
  active: boolean;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onEnter: () => void;
}

/** One line of typed working. */
export function MathsField({ label, text, active, onChange, onFocus, onEnter }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const caret = useCaret({ read: () => text, write: onChange, focus: () => input.current?.focus() });
  useEffect(() => {
    if (active) input.current?.focus();
  }, [active]);
  return (
    <>
      <TextField
        hideLabel
        ref={input}
        label={label}
        placeholder={label}
        value={text}
        maxLength={LIMITS.lineLength}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onChange}
        onFocus={onFocus}
        onSubmitEditing={onEnter}
        {...caret.inputProps}
      />
      {active && <MathsKeyRow onKey={caret.type} />}
    </>
  );
}
