import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Banner } from './Banner';

export default { component: Banner } satisfies Meta<typeof Banner>;

export const Warning: StoryObj<typeof Banner> = {
  args: { tone: 'warning', message: 'AI feedback may be wrong — verify' },
};
export const Danger: StoryObj<typeof Banner> = {
  args: { tone: 'danger', message: 'The page could not be saved.' },
};
