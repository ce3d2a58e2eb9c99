import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { AppText } from './AppText';

export default { component: AppText } satisfies Meta<typeof AppText>;

export const Body: StoryObj<typeof AppText> = { args: { children: 'Work it out by hand.' } };
export const PageTitle: StoryObj<typeof AppText> = { args: { variant: 'pageTitle', children: 'Workspace' } };
