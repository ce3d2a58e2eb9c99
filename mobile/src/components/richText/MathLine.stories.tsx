import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { MathLine } from './MathLine';

export default { component: MathLine } satisfies Meta<typeof MathLine>;
type Story = StoryObj<typeof MathLine>;

export const PlainlyTyped: Story = { args: { text: 'x = (-b +- sqrt(b^2 - 4ac))/2a' } };

export const Long: Story = { args: { text: `${'x^2 + '.repeat(40)}1` } };
