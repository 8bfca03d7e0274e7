export default [
  require.context('../locales', true, /^\.\/pl\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/pl\/.+\.json$/),
];
