// Draws the app's icon, splash mark and notification icon: `node mobile/assets/draw.mjs`.
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import tokens from '../src/theme/tokens.js';

const { accent, ink, page } = tokens.colors;

// A "C" drawn as a line that joins three people.
const mark = (
  scale,
  { line = accent.DEFAULT, rim = page } = {},
) => `<g transform="translate(512 512) scale(${scale})">
  <path d="M190 -190A269 269 0 1 0 190 190" fill="none" stroke="${line}" stroke-width="84"/>
  <g fill="${ink}" stroke="${rim}" stroke-width="24">
    <circle cx="190" cy="-190" r="88"/><circle cx="-269" r="88"/><circle cx="190" cy="190" r="88"/>
  </g></g>`;

const save = (name, shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(name, import.meta.url)));

await save('icon.png', `<rect width="1024" height="1024" fill="${page}"/>${mark(1)}`);
await save('mark.png', mark(0.8));
// Android draws only its outline.
await save('notification.png', mark(1.3, { line: ink, rim: ink }));
