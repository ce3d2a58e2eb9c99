import type { FingerMode, ToolChoice, ToolName } from '@whiteboard/ink';
import { INK_COLORS, NIB_WIDTHS, type InkColor, type NibWidth } from '../../canvas/look';
import { persistedStore } from '../../lib/persistedStore';

interface NibStyle {
  color: InkColor;
  width: NibWidth;
}

export interface NotebookPreferences {
  tool: ToolName;
  pen: NibStyle;
  highlighter: NibStyle;
  fingerMode: FingerMode;
  /** Away from the writing hand. */
  toolSide: 'left' | 'right';
  guideDismissed: boolean;
}

export const usePreferences = persistedStore<NotebookPreferences>('notebook', {
  tool: 'pen',
  pen: { color: 'black', width: 'medium' },
  highlighter: { color: 'yellow', width: 'medium' },
  fingerMode: 'auto',
  toolSide: 'left',
  guideDismissed: false,
});

/** The tool that the colours and widths apply to. */
export const nibToolOf = ({ tool }: NotebookPreferences): 'pen' | 'highlighter' =>
  tool === 'highlighter' ? tool : 'pen';

/** Choosing a colour or width while erasing or selecting goes back to the pen. */
export function restyleNib(change: Partial<NibStyle>): void {
  usePreferences.setState((preferences) => {
    const tool = nibToolOf(preferences);
    return { tool, [tool]: { ...preferences[tool], ...change } };
  });
}

export function toolChoiceOf(preferences: NotebookPreferences): ToolChoice {
  const { tool } = preferences;
  if (tool === 'eraser' || tool === 'lasso') return { tool };
  const { color, width } = preferences[tool];
  return { tool, color: INK_COLORS[color][tool], width: NIB_WIDTHS[width][tool] };
}
