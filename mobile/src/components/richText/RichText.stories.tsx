import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { RichText } from './RichText';

export default { component: RichText } satisfies Meta<typeof RichText>;
type Story = StoryObj<typeof RichText>;

export const PlainlyTyped: Story = {
  args: { text: 'Pens cost $5 and $6.\n(a) Solve x^2 + 3x = 10.\n(b) Simplify sqrt(2)/2 + 1/3.' },
};

export const Feedback: Story = {
  args: {
    text: '**Line 2** loses a sign.\n\n- Expand $-(x - 2)$ again.\n- Compare:\n\n$$\\int_0^1 x^2\\,dx = \\frac{1}{3}$$',
  },
};

export const Code: Story = { args: { text: 'What does `f(3)` give?\ndef f(n):\n    return n * 2' } };

export const BrokenLatex: Story = { args: { text: 'Simplify $\\frac{1}{$.' } };
