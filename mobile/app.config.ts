import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.studywhiteboard.tutor';

const config: ExpoConfig = {
  name: 'Study Whiteboard',
  slug: 'study-whiteboard-tutor',
  scheme: 'studywhiteboard',
  version: '0.1.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/app/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/app/icon-foreground.png', backgroundColor: '#3B5BFF' },
    // Android would otherwise copy the student's work to their Google account.
    allowBackup: false,
    // The system's pickers need no storage permission.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/app/favicon.png', output: 'single' },
  plugins: [
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera photographs a problem so that you can work on it in your notebook.',
        photosPermission: 'A photo that you choose becomes the problem on the first page of your notebook.',
        microphonePermission: false,
      },
    ],
    // The plugin uploads source maps during a native build, which fails without a Sentry project.
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    // The consent sheet names the recipient before the app has ever called the server.
    tutorProvider: process.env.TUTOR_PROVIDER,
    tutorOrigin: process.env.TUTOR_BASE_URL && new URL(process.env.TUTOR_BASE_URL).origin,
    termsUrl: process.env.TERMS_URL,
    privacyUrl: process.env.PRIVACY_URL,
  },
};

export default config;
