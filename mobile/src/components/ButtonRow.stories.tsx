import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

export default { component: ButtonRow } satisfies Meta<typeof ButtonRow>;

export const Pair: StoryObj<typeof ButtonRow> = {
  args: {
    children: [<Button key="cancel" kind="secondary" label="Cancel" />, <Button key="save" label="Save" />],
  },
};
