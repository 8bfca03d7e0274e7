export default [
  require.context('../locales', true, /^\.\/de\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/de\/.+\.json$/),
];
