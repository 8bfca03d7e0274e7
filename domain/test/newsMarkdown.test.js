import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blocksOf, markdown, outlineOf, parseMarkdown } from '#domain/news/markdown.js';
import { splitForRewording } from '#domain/news/rewording.js';

const PICTURE = '/api/v1/files/01900000-0000-7000-8000-000000000001';
const BLOCKS = [
  '# Title with *stress*',
  'Some **bold** words, `a | code` and ~~old~~ text\non two lines.',
  'See [the rota](https://example.test/a_(b)?c=1&d "Rota") or https://example.test/x_y_z and <mailto:a@example.test>.',
  `![A shelf](${PICTURE})`,
  '- one\n- two\n  1. inner\n  2. list\n\n     second paragraph',
  '3) third\n4) fourth',
  '> quoted\n>\n> - item',
  '```js\nconst keep = "this";\n\nkeep;\n```',
  '| Day | Who |\n| :-- | --: |\n| Mon \\| Tue | `a\\|b` |',
  '---',
  'A [reference][one] link\n\n[one]: https://example.test/one',
  'Literal \\*stars\\*, &amp;amp; <b>tags</b> and `` a`b ``',
];
const anyBody = fc.shuffledSubarray(BLOCKS, { minLength: 1 }).map((blocks) => blocks.join('\n\n'));
const skeleton = (body) =>
  parseMarkdown(body)
    .flatMap((token) => token.children ?? [token])
    .filter(({ type }) => type !== 'text')
    .map(({ type, attrs, content }) => [type, attrs, type === 'image' ? '' : content]);

test('HTML and script links stay text', () => {
  const body =
    '<img src=x onerror=alert(1)> [a](javascript:alert(1)) [b](JaVa&#83;cript:x) <javascript:x> [c](data:text/html,x) [d](/sign-in)';
  assert.doesNotMatch(markdown.render(body), /<img|href=/);
});

test('only pictures on this server count', () => {
  const body = `![](https://example.test/pixel.png) ![](${PICTURE}) ![](${PICTURE}/../../me)`;
  assert.deepEqual(outlineOf(body).imageUrls, [PICTURE]);
});

test('as one line, headings, list items and table rows stay apart', () => {
  const body =
    '## Hours\n\nWe open\nlate.\n\n| Day | Open |\n| - | - |\n| Friday | 10 |\n\n- Keys\n- متى؟\n- Till';
  assert.equal(outlineOf(body).plainText, 'Hours · We open late. Day Open · Friday 10 · Keys · متى؟ Till');
});

test('markdown that is too deep or too dense is not laid out', () => {
  const nestedStress = `${'*a '.repeat(5000)}${'b* '.repeat(5000)}`;
  const nestedLabel = `![${nestedStress}](${PICTURE})`;
  for (const body of [
    '>'.repeat(40_000),
    `${'- '.repeat(19_000)}a`,
    nestedStress,
    nestedLabel,
    '-\n'.repeat(20_000),
  ]) {
    assert.equal(parseMarkdown(body), null);
  }
});

test('structure, links and code survive whatever an engine answers', () => {
  const answer = fc.constantFrom('Wort', '1. x', 'a *b* [c](tel:1) d', 'x | y `z` w', 'zwei\n\nZeilen', '');
  const property = fc.property(anyBody, fc.infiniteStream(answer), (body, answers) => {
    const { texts, rebuild } = splitForRewording(body);
    assert.doesNotMatch(texts.join(' '), /example\.test|const keep|\/api\//);
    assert.deepEqual(skeleton(rebuild(texts.map(() => answers.next().value))), skeleton(body));
    assert.equal(outlineOf(rebuild(texts)).plainText, outlineOf(body).plainText);
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});

test('a body cut into blocks and joined again is the same article', () => {
  const property = fc.property(anyBody, (body) => {
    const joined = blocksOf(body)
      .map(({ text }) => text)
      .join('\n\n');
    assert.equal(markdown.render(joined), markdown.render(body));
  });
  fc.assert(property, { seed: 4, numRuns: 100 });
});
