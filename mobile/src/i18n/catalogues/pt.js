export default [
  require.context('../locales', true, /^\.\/pt\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/pt\/.+\.json$/),
];
