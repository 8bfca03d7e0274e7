const { colors } = require('./src/theme/tokens');
const permissionTexts = require('./permissionTexts.json');
const { version } = require('./package.json');

// An organization that publishes its own build sets its own identifier.
const appId = process.env.CREWLINE_APP_ID ?? 'app.crewline.staff';

// Expo's template and some libraries ask for these. The system's own pickers and camera need none of them.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

module.exports = {
  name: 'Crewline',
  slug: 'crewline',
  scheme: 'crewline',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  locales: Object.fromEntries(Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { ...permissionTexts.en },
  },
  android: {
    package: appId,
    // Cached work belongs to one person on one device, and stays out of cloud backups.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    // Firebase's settings for this app. Without them Android gives no push token.
    googleServicesFile: process.env.CREWLINE_GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: colors.page },
  plugins: [
    ['expo-localization', { supportsRTL: true, supportedLocales: { ios: Object.keys(permissionTexts) } }],
    ['expo-notifications', { icon: './assets/notification.png', color: colors.accent.DEFAULT }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page }],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};
