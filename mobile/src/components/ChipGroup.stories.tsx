import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { ChipGroup } from './ChipGroup';

export default { component: ChipGroup } satisfies Meta<typeof ChipGroup>;

export const Difficulty: StoryObj<typeof ChipGroup> = {
  args: {
    label: 'Difficulty',
    value: 'Easy',
    onChange: () => {},
    options: ['Easy', 'Medium', 'Hard'].map((value) => ({ value, label: value })),
  },
};
