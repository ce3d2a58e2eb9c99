import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { Mascot } from './Mascot';
import { TapArea } from './TapArea';

export default { component: TapArea } satisfies Meta<typeof TapArea>;

export const OverAPicture: StoryObj<typeof TapArea> = {
  args: { onTap() {}, children: <Mascot size={104} /> },
};
