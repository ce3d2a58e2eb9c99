import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Toggle } from './Toggle';

export default { component: Toggle } satisfies Meta<typeof Toggle>;

export const On: StoryObj<typeof Toggle> = { args: { label: 'AI permission', on: true, onChange: () => {} } };
