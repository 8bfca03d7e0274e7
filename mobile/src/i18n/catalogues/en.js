export default [
  require.context('../locales', true, /^\.\/en\/.+\.json$/),
  require.context('../../../../domain/locales', true, /^\.\/en\/.+\.json$/),
];
