import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { pressKey, type MathsKey, type Selection } from './mathsKeys';

export interface Caret {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChange'>;
  type(key: MathsKey): void;
}

/** Lets the maths keys type at the caret of a field. */
export function useCaret(field: { read(): string; write(text: string): void; focus(): void }): Caret {
  const selection = useRef<Selection>({ start: Infinity, end: Infinity });
  // The caret is placed only after a key: a selection that is always controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection>();
  return {
    inputProps: {
      selection: placed,
      onChange: () => setPlaced(undefined),
      onSelectionChange({ nativeEvent }) {
        selection.current = nativeEvent.selection;
        setPlaced(undefined);
      },
    },
    type(key) {
      const { text, caret } = pressKey(field.read(), selection.current, key);
      field.focus();
      field.write(text);
      selection.current = { start: caret, end: caret };
      setPlaced(selection.current);
    },
  };
}
