import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Linter } from 'eslint';

const POLICIES = new URL('../../backend/src/policies/', import.meta.url);

// For each way in which a policy says no: where it stands, and what lets everyone pass in its place.
const PREDICATE = /^(may|sees|owns|manages|covers|is)[A-Z]/;
const KINDS = {
  'IfStatement > ThrowStatement': () => ';',
  'CallExpression[callee.name="found"]': (node, text) => `((${text(node.arguments[0])}) ?? {})`,
  'ExportNamedDeclaration > * > VariableDeclarator > ArrowFunctionExpression': (node) =>
    (PREDICATE.test(node.parent.id.name) && '() => true') ||
    (node.parent.id.name === 'knownGroupIds' && '() => null'),
  'ExportNamedDeclaration > FunctionDeclaration > BlockStatement': (node) =>
    PREDICATE.test(node.parent.id.name) && '{ return true; }',
  'CallExpression[callee.name="isPartner"]': () => 'false',
  'CallExpression[callee.name=/^is(Admin|Manager|Staff)$/]': () => 'true',
  'CallExpression[callee.name=/^(ownGroupsScope|knownPeopleScope)$/]': () => '({ everyone: true })',
  'ConditionalExpression > MemberExpression.test[property.name="live"]': () => 'true',
  'Property[key.name=/^(staff|manager|admin)$/] > Identifier.value': () => '() => true',
};

function removalsIn(file) {
  const source = readFileSync(file, 'utf8');
  const text = (node) => source.slice(...node.range);
  const found = [];
  const visitors = Object.entries(KINDS).map(([selector, replace]) => [
    selector,
    (node) => {
      const replacement = replace(node, text);
      const line = node.loc.start.line;
      if (replacement)
        found.push({ file, line, range: node.range, replacement, was: text(node).split('\n')[0] });
    },
  ]);
  const plugins = { policy: { rules: { find: { create: () => Object.fromEntries(visitors) } } } };
  new Linter().verify(source, { plugins, rules: { 'policy/find': 'error' } });
  return found;
}

/** Every check in backend/src/policies, as an edit that takes it out. */
export const listRemovals = () =>
  readdirSync(POLICIES).flatMap((name) => removalsIn(fileURLToPath(new URL(name, POLICIES))));
