export default [
  require.context('../locales', true, /^\.\/fr\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/fr\/.+\.json$/),
];
