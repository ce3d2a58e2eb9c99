import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { TextField } from './TextField';

export default { component: TextField } satisfies Meta<typeof TextField>;

export const Empty: StoryObj<typeof TextField> = {
  args: { label: 'Title', placeholder: 'Name this problem' },
};
export const Invalid: StoryObj<typeof TextField> = { args: { label: 'Title', error: 'Enter a title.' } };
