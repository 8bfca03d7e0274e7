export default [
  require.context('../locales', true, /^\.\/tr\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/tr\/.+\.json$/),
];
