import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Pencil from 'lucide-react-native/icons/pencil';
import { AppText } from './AppText';
import { ListCard } from './ListCard';

export default { component: ListCard } satisfies Meta<typeof ListCard>;

export const Session: StoryObj<typeof ListCard> = {
  args: {
    icon: Pencil,
    title: 'Quadratics',
    preview: 'Solve x² + 3x = 10.',
    footer: <AppText variant="caption">6 Jan</AppText>,
    onPress: () => {},
  },
};
