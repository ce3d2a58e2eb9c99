import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Chip } from './Chip';

export default { component: Chip } satisfies Meta<typeof Chip>;

export const Chosen: StoryObj<typeof Chip> = { args: { label: 'Maths', chosen: true } };
export const NotChosen: StoryObj<typeof Chip> = { args: { label: 'Physics', chosen: false } };
