import type { StorybookConfig } from '@storybook/react-native-web-vite';

const config: StorybookConfig = {
  stories: ['../src/**/*.stories.tsx'],
  framework: {
    name: '@storybook/react-native-web-vite',
    options: {
      modulesToTranspile: ['@gorhom'],
      pluginReactOptions: { babel: { plugins: ['react-native-worklets/plugin'] } },
    },
  },
  core: { disableTelemetry: true },
  viteFinal: (vite) => ({
    ...vite,
    plugins: [
      ...(vite.plugins ?? []),
      {
        name: 'as-in-metro',
        enforce: 'pre',
        resolveId(name, importer) {
          if (name === 'expo-sqlite') return this.resolve('/.storybook/noDatabase.ts');
          return name.startsWith('#default-font/')
            ? this.resolve(name.replace('#default-font/', '@mathjax/mathjax-tex-font/js/'), importer)
            : null;
        },
      },
    ],
  }),
};

export default config;
