import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Button } from './Button';
import { HeaderCard } from './HeaderCard';

export default { component: HeaderCard } satisfies Meta<typeof HeaderCard>;

export const WithAction: StoryObj<typeof HeaderCard> = {
  args: { title: 'Workspace', action: <Button compact label="New problem" /> },
};
