module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  env: {
    // Turns imports from Paper's index into imports of the single components.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['./test/metroImportsPlugin.js'] },
  },
};
