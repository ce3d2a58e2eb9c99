import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { LimitNotice } from './LimitNotice';

export default { component: LimitNotice } satisfies Meta<typeof LimitNotice>;

export const Spent: StoryObj<typeof LimitNotice> = {
  args: { kind: 'checks' },
  parameters: { entitlement: { checksUsed: 20 } },
};
