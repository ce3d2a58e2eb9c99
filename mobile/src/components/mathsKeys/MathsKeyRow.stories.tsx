import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { MathsKeyRow } from './MathsKeyRow';

export default { component: MathsKeyRow } satisfies Meta<typeof MathsKeyRow>;

export const Keys: StoryObj<typeof MathsKeyRow> = { args: { onKey() {} } };
