export default [
  require.context('../locales', true, /^\.\/ar\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/ar\/.+\.json$/),
];
