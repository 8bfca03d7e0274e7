import MarkdownIt from 'markdown-it';
import { fileIdOf } from '../files.js';

const MAX_DEPTH = 16;
const MAX_TOKENS = 20_000;
const LINE_ENDS = ['paragraph_close', 'heading_close', 'tr_close'];
const LINK_TARGET = /^(https?:\/\/|mailto:|tel:)/i;

/** The one dialect of articles. HTML, and links that are not to the web, mail or a phone, stay text. */
export const markdown = new MarkdownIt({
  html: false,
  linkify: true,
  breaks: true,
  maxNesting: MAX_DEPTH + 4,
});
markdown.validateLink = (url) => LINK_TARGET.test(url) || Boolean(fileIdOf(url));

const flatten = (tokens) => tokens.flatMap((token) => [token, ...flatten(token.children ?? [])]);

function isTooComplex(tokens) {
  let depth = 0;
  const all = flatten(tokens);
  return all.length > MAX_TOKENS || all.some(({ nesting }) => (depth += nesting) > MAX_DEPTH);
}

/** markdown-it's tokens, or null for a text that is too deep or too dense to lay out. That is shown as it is. */
export function parseMarkdown(body) {
  const tokens = markdown.parse(body, {});
  return isTooComplex(tokens) ? null : tokens;
}

/** The address of a picture that may be shown. Any other could tell a stranger who reads the article. */
const ownImageUrl = (src) => (fileIdOf(src) ? src : null);

function wordsOf({ type, content, children }) {
  if (type === 'inline') return `${children.map(wordsOf).join('')} `;
  if (type === 'softbreak' || type === 'hardbreak') return ' ';
  if (LINE_ENDS.includes(type)) return '\n';
  return type === 'image' ? '' : content;
}

/** Headings, list items and table rows end without a stop, and would run into what follows them. */
const asOneLine = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n')
    .replace(/(?<!\p{Terminal_Punctuation})\n/gu, ' · ')
    .replace(/\s+/g, ' ');

/** A body's words without their markup, and the pictures that it shows. */
export function outlineOf(body) {
  const tokens = parseMarkdown(body);
  const images = flatten(tokens ?? []).filter(({ type }) => type === 'image');
  return {
    plainText: asOneLine(tokens ? tokens.map(wordsOf).join('') : body),
    imageUrls: [...new Set(images.map((image) => ownImageUrl(image.attrGet('src'))).filter(Boolean))],
  };
}

/** The body cut into its top-level blocks, each `{ text, isCode }`. Joined by blank lines they mean the same. */
export function blocksOf(body) {
  const lines = body.split(/\r\n?|\n/);
  const starts = (parseMarkdown(body) ?? []).filter(({ level, map }) => level === 0 && map);
  const cuts = starts.length ? starts : [{ map: [0] }];
  return cuts
    .map(({ type, map }, index) => ({
      text: lines
        .slice(index && map[0], cuts[index + 1]?.map[0])
        .join('\n')
        .trimEnd(),
      isCode: type === 'fence' || type === 'code_block',
    }))
    .filter(({ text }) => text);
}
