import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { Linter } from 'eslint';
import { listFiles } from '../lib/files.js';
import { ROOT } from '../lib/run.js';

const SOURCES = join(ROOT, 'backend/src');
const NAME = '/^(may|sees|reads|owns|manages|covers|is)[A-Z]/';

// Each way of saying no: the expression that decides, and a function from its value to one that lets everyone pass.
const YES = '() => true';
const NO = '() => false';
const EVERYONE = '(scope) => (scope.everyone ? scope : { everyone: true })';
const ANY_RECORD = '(record) => record ?? {}';

const IN_POLICIES = {
  'IfStatement[consequent.type="ThrowStatement"] > .test': NO,
  'CallExpression[callee.name="found"] > .arguments': ANY_RECORD,
  [`VariableDeclarator[id.name=${NAME}] > ArrowFunctionExpression[expression=true] > .body`]: YES,
  [`FunctionDeclaration[id.name=${NAME}] ReturnStatement > .argument[value!=true]`]: YES,
  'VariableDeclarator[id.name="knownGroupIds"] > * > .body': '() => null',
  'CallExpression[callee.name="isPartner"]': NO,
  'CallExpression[callee.name=/^is(Admin|Manager|Staff)$/]': YES,
  'CallExpression[callee.name=/^(ownGroupsScope|knownPeopleScope|reactionScope)$/]': EVERYONE,
  'ConditionalExpression > MemberExpression.test[property.name="live"]': YES,
  'ConditionalExpression > ChainExpression.test[expression.property.name="live"]': YES,
  'Property[key.name=/^(staff|manager|admin)$/] > Identifier.value': `() => ${YES}`,
};

// It only chooses between two queries that give the same rows.
const NO_CHECK = 'VariableDeclarator[id.name="ownsTaskWithForm"] *';

// Where queries apply what the policies decided.
const IN_REPOSITORIES = {
  [`CallExpression[callee.name=/^(readableBy|addressedTo|ownedBy|takesPart)$/]:not(${NO_CHECK})`]:
    '() => sql`true`',
  'CallExpression[callee.name="inScope"] > .arguments:last-child': EVERYONE,
  'CallExpression[callee.name="anyOf"]:has(Identifier[name="principals"])':
    '() => sql`any(array(select principal_id from audience_rows))`',
};

// Where services refuse on a policy's word, or keep an event from partners.
const IN_SERVICES = {
  'IfStatement[consequent.argument.callee.name=/^(forbidden|notFound)$/] > .test': NO,
  'Property[key.name="staffOnly"] > Literal': NO,
};

function checksIn(file, kinds) {
  const source = readFileSync(file, 'utf8');
  const checks = new Map();
  const noting = (opener) => (node) => {
    const place = `${relative(SOURCES, file)}:${node.loc.start.line}:${node.loc.start.column + 1}`;
    const text = source.slice(...node.range).replace(/\s+/g, ' ');
    const check = { place, text, file, range: node.range, opener, needsRecord: opener === ANY_RECORD };
    checks.set(`${node.range} ${opener}`, check);
  };
  const visitors = Object.entries(kinds).map(([selector, opener]) => [selector, noting(opener)]);
  const plugins = { policy: { rules: { find: { create: () => Object.fromEntries(visitors) } } } };
  new Linter().verify(source, { plugins, rules: { 'policy/find': 'error' } });
  return [...checks.values()];
}

const checksUnder = (folder, kinds) =>
  listFiles(join(SOURCES, folder)).flatMap((file) => checksIn(file, kinds));

/** Every access check, outer ones before those inside them. */
export const listChecks = () =>
  [
    ...checksUnder('policies', IN_POLICIES),
    ...checksUnder('services', IN_SERVICES),
    ...checksUnder('repositories', IN_REPOSITORIES),
  ].map((check, id) => ({ id, ...check }));
