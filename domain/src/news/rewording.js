import { parseMarkdown } from './markdown.js';

// Markdown is taken apart and written again, so that a translation engine only ever sees and changes words.

const escapeText = (text) =>
  text
    .replace(/[\\`*_[\]<>|~&#]/g, '\\$&')
    .replace(/^(\s*)([-+=])/, '$1\\$2')
    .replace(/^(\s*\d+)([.)])/, '$1\\$2');

const indent = (text, first, rest) => first + text.replaceAll('\n', `\n${rest}`);

function target(token, attribute) {
  const title = token.attrGet('title')?.replace(/["\\|]/g, '\\$&');
  return `(<${token.attrGet(attribute)}>${title ? ` "${title}"` : ''})`.replace(/^\(<([^()]*?)>/, '($1');
}

function writeLink(parts, token) {
  if (token.markup === 'linkify') return parts.join('');
  return token.markup === 'autolink' ? `<${parts.join('')}>` : `[${parts.join('')}]${target(token, 'href')}`;
}

const ALIGNMENTS = { 'text-align:left': ':--', 'text-align:center': ':-:', 'text-align:right': '--:' };
const emphasis = (parts, { markup }) => markup + parts.join('') + markup;
const cell = (parts, token) => ({ text: parts.join(''), rule: ALIGNMENTS[token.attrGet('style')] ?? '---' });
const row = (cells, key) => `| ${cells.map((entry) => entry[key]).join(' | ')} |`;

// Each gets what its children gave, and its opening token.
const CONTAINERS = {
  paragraph: (parts) => parts.join(''),
  heading: (parts, { tag }) => `${'#'.repeat(tag[1])} ${parts.join('').replaceAll('\n', ' ')}`,
  blockquote: (parts) => indent(parts.join('\n\n'), '> ', '> '),
  bullet_list: (items) => items.join('\n'),
  ordered_list: (items) => items.join('\n'),
  list_item(parts, { info, markup }) {
    const marker = `${info}${markup} `;
    return indent(parts.join('\n\n'), marker, ' '.repeat(marker.length));
  },
  table: (parts) => parts.join('\n'),
  thead: ([cells]) => `${row(cells, 'text')}\n${row(cells, 'rule')}`,
  tbody: (rows) => rows.map((cells) => row(cells, 'text')).join('\n'),
  tr: (cells) => cells,
  th: cell,
  td: cell,
  em: emphasis,
  strong: emphasis,
  s: emphasis,
  link: writeLink,
};

function writeCode({ markup, content }, inTable) {
  const padding = /^[` ]|[` ]$/.test(content) && content.trim() ? ' ' : '';
  return markup + padding + (inTable ? content.replaceAll('|', '\\|') : content) + padding + markup;
}

/** Rewords a run of text, and keeps the space around it, which the engine would drop. */
function rewordRun(text, reword) {
  const words = text.trim();
  if (!/\p{L}/u.test(words)) return escapeText(text);
  return escapeText(text.replace(words, () => reword(words).replace(/\s+/g, ' ').trim() || words));
}

function writeLeaf(token, parent, reword, inTable) {
  const { type, content, markup, info, children } = token;
  if (type === 'inline') return write(children, reword, ['th', 'td'].includes(parent?.tag)).join('');
  if (type === 'text') return parent?.info === 'auto' ? content : rewordRun(content, reword);
  if (type === 'code_inline') return writeCode(token, inTable);
  if (type === 'image') return `![${write(children, reword, inTable).join('')}]${target(token, 'src')}`;
  if (type === 'fence') return `${markup}${info}\n${content.replace(/[^\n]$/, '$&\n')}${markup}`;
  if (type === 'code_block') return indent(content.trimEnd(), '    ', '    ');
  if (type === 'hr') return '___';
  return type.endsWith('break') ? '\n' : escapeText(content);
}

function write(tokens, reword, inTable) {
  const open = [{ parts: [] }];
  for (const token of tokens) {
    if (token.nesting === 1) {
      open.push({ token, parts: [] });
    } else if (token.nesting === -1) {
      const { token: opening, parts } = open.pop();
      open.at(-1).parts.push(CONTAINERS[opening.type.replace('_open', '')](parts, opening));
    } else {
      open.at(-1).parts.push(writeLeaf(token, open.at(-1).token, reword, inTable));
    }
  }
  return open[0].parts;
}

/** `texts` are the runs of words in a body; `rebuild(reworded)` gives the same markdown around other words. */
export function splitForRewording(body) {
  const tokens = parseMarkdown(body);
  if (!tokens) return { texts: [], rebuild: () => body };
  const texts = [];
  write(tokens, (words) => texts.push(words) && words);
  return {
    texts,
    rebuild(reworded) {
      let next = 0;
      return write(tokens, () => reworded[next++]).join('\n\n');
    },
  };
}
