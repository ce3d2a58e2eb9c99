import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Mascot } from './Mascot';

export default { component: Mascot } satisfies Meta<typeof Mascot>;

export const Happy: StoryObj<typeof Mascot> = { args: { size: 160 } };
export const Thinking: StoryObj<typeof Mascot> = { args: { size: 160, mood: 'thinking' } };
export const Sorry: StoryObj<typeof Mascot> = { args: { size: 160, mood: 'sorry' } };
