const { colors } = require('./src/theme/tokens');
const { version } = require('./package.json');

// An organization that publishes its own build sets its own identifier.
const appId = process.env.CREWLINE_APP_ID ?? 'app.crewline.staff';

module.exports = {
  name: 'Crewline',
  slug: 'crewline',
  scheme: 'crewline',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'Crewline uses the camera for the photos that you add to forms and messages.',
      NSPhotoLibraryUsageDescription: 'Crewline opens the photos that you choose to attach.',
    },
  },
  android: {
    package: appId,
    // Cached work belongs to one person on one device, and stays out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.page },
  plugins: [
    ['expo-localization', { supportsRTL: true }],
    ['expo-notifications', { color: colors.accent.DEFAULT }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page }],
    'expo-background-task',
    'expo-secure-store',
  ],
};
