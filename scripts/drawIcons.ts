import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

const FOLDER = 'assets/images';

// An open book: comic panels on the left, lines of text and a ribbon on the right. Details are holes,
// so the same drawing serves as Android's monochrome icon.
const MARK = `
  <mask id="details">
    <rect width="1024" height="1024" fill="#fff" />
    <g transform="translate(238 322) skewY(8)">
      <rect width="210" height="136" rx="18" />
      <rect y="162" width="92" height="150" rx="18" />
      <rect x="118" y="162" width="92" height="150" rx="18" />
    </g>
    <g transform="translate(576 352) skewY(-8)">
      <path d="M 120 -60 h 76 v 180 l -38 -32 l -38 32 z" />
      <rect y="14" width="86" height="28" rx="14" />
      <rect y="78" width="86" height="28" rx="14" />
      <rect y="156" width="210" height="28" rx="14" />
      <rect y="220" width="210" height="28" rx="14" />
      <rect y="284" width="140" height="28" rx="14" />
    </g>
  </mask>
  <g mask="url(#details)">
    <rect transform="translate(192 268) skewY(8)" width="304" height="420" rx="40" fill="#4DABF7" />
    <rect transform="translate(528 311) skewY(-8)" width="304" height="420" rx="40" fill="#FFFFFF" />
  </g>`;

const ground = (cornerRadius: number) =>
  `<rect width="1024" height="1024" rx="${cornerRadius}" fill="#1C2A4E" />`;
const scaled = (scale: number) =>
  `<g transform="translate(512 522) scale(${scale}) translate(-512 -512)">${MARK}</g>`;
const draw = (body: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`));

async function drawIcons() {
  await mkdir(FOLDER, { recursive: true });
  await draw(ground(0) + scaled(1.08))
    .removeAlpha()
    .toFile(`${FOLDER}/icon.png`);
  await draw(scaled(0.76)).toFile(`${FOLDER}/mark-padded.png`);
  await draw(ground(200) + scaled(1.3))
    .resize(96)
    .toFile(`${FOLDER}/favicon.png`);
}

void drawIcons();
