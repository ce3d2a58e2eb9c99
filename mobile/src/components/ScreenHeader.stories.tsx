import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ScreenHeader } from './ScreenHeader';

export default { component: ScreenHeader } satisfies Meta<typeof ScreenHeader>;

export const Plain: StoryObj<typeof ScreenHeader> = { args: { title: 'New problem' } };
