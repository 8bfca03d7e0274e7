const { readdirSync } = require('node:fs');
const path = require('node:path');

/** What Metro's `require.context` returns, read from disk when the test runs. */
function requireContext(load, from, folder, _recursive, pattern) {
  const root = path.resolve(from, folder);
  const keys = readdirSync(root, { recursive: true })
    .map((file) => `./${file.replaceAll(path.sep, '/')}`)
    .filter((key) => pattern.test(key))
    .sort();
  return Object.assign((key) => load(path.join(root, key)), { keys: () => keys });
}

/** A Babel plugin that gives jest the two kinds of import that only Metro has. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call) {
      const callee = call.get('callee');
      if (callee.matchesPattern('require.context')) {
        const self = types.stringLiteral(__filename);
        call.replaceWith(
          template.expression
            .ast`require(${self}).requireContext(require, __dirname, ${call.node.arguments})`,
        );
      } else if (callee.isImport()) {
        call.replaceWith(
          template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments}))`,
        );
      }
    },
  },
});

module.exports.requireContext = requireContext;
