export default [
  require.context('../locales', true, /^\.\/es\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/es\/.+\.json$/),
];
