import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Pill } from './Pill';

export default { component: Pill } satisfies Meta<typeof Pill>;

export const Info: StoryObj<typeof Pill> = { args: { text: 'Maths' } };
export const Warning: StoryObj<typeof Pill> = { args: { text: 'outdated', tone: 'warning' } };
