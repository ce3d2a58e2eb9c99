import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export default { component: EmptyState } satisfies Meta<typeof EmptyState>;

export const NoSessions: StoryObj<typeof EmptyState> = {
  args: { title: 'No sessions yet', children: <Button label="New problem" /> },
};
