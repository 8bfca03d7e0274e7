/**
 * Parts of libraries that the app never runs. Metro keeps whatever a library's index names, so it is told to put an
 * empty module in their place. Each entry is the importing file, and what it asks for.
 */
const UNUSED_ON_THE_WEB = [
  // Importing one of these in the app still works: Babel makes that a direct import, past the index.
  [
    'react-native-web/dist/index.js',
    /\/(FlatList|SectionList|VirtualizedList|Button|Touchable\w*|CheckBox|Picker|ProgressBar|PanResponder|ImageBackground|LayoutAnimation|Share|Clipboard|Vibration)$/,
  ],
  ['react-native-web/dist/vendor/react-native/Animated/Animated.js', /\/Animated(Flat|Section)List$/],
  // The app draws its own headers and tab bar, and a browser has no native screens.
  [
    '@react-navigation/elements/lib/module/index.js',
    /\/(Header(BackButton|Button|Title|Background)?|Badge|Button)\.js$/,
  ],
  ['@react-navigation/bottom-tabs/lib/module/views/BottomTabBar.js', /\/BottomTabItem\.js$/],
  ['@react-navigation/bottom-tabs/lib/module/views/ScreenFallback.js', /^react-native-screens$/],
  ['@shopify/flash-list/dist/index.js', /\/benchmark\/|\/AnimatedFlashList$/],
  // SvgXml, shapes that take taps, and the parsers of `transform` strings, which a browser reads itself.
  ['react-native-svg/lib/module/web/WebShape.js', /\/SvgTouchableMixin$/],
  ['react-native-svg/lib/module/ReactNativeSVG.web.js', /\/(xml|fetchData)$/],
  ['react-native-svg/lib/module/lib/extract/extractTransform.js', /\/transform(ToRn)?$/],
  ['react-i18next/dist/es/index.js', /Trans(WithoutContext)?\.js$/],
  ['expo-crypto/build/Crypto.js', /\/aes$/],
  // Requests go through XMLHttpRequest, which reports an upload's progress.
  ['axios/lib/adapters/adapters.js', /\/fetch\.js$/],
];

module.exports = function isUnused(importer, name, platform) {
  if (name === '@sentry/react-native') return !process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (platform !== 'web') return false;
  const path = importer.replaceAll('\\', '/');
  return UNUSED_ON_THE_WEB.some(([file, part]) => path.endsWith(`/${file}`) && part.test(name));
};
