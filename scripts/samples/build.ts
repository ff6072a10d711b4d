/** Draws the sample books into assets/samples: `npx tsx scripts/samples/build.ts`. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { strToU8, type Zippable, zipSync } from 'fflate';
import sharp from 'sharp';

import { launchOptions } from '../chromium.mjs';
import { borrowedStar } from './borrowedStar';
import { type Comic, PAGE } from './drawing';
import { rooftopCat } from './rooftopCat';

const OUTPUT = 'assets/samples';

const FONT_FACES = ['400Regular', '600SemiBold', '800ExtraBold'].map((face) => {
  const font = readFileSync(`node_modules/@expo-google-fonts/outfit/${face}/Outfit_${face}.ttf`, 'base64');
  return `@font-face { font-family: Outfit; font-weight: ${parseInt(face)}; src: url(data:font/ttf;base64,${font}) }`;
});

async function show(tab: Page, html: string): Promise<void> {
  await tab.setContent(html);
  await tab.addStyleTag({ content: FONT_FACES.join('') });
  await tab.evaluate('Promise.all([...document.fonts].map((face) => face.load()))');
}

async function drawComic(tab: Page, { file, comicInfo, pages }: Comic): Promise<void> {
  const fields = Object.entries(comicInfo).map(([name, text]) => `  <${name}>${text}</${name}>\n`);
  const entries: Zippable = {
    'ComicInfo.xml': strToU8(
      `<?xml version="1.0" encoding="utf-8"?>\n<ComicInfo>\n${fields.join('')}</ComicInfo>\n`,
    ),
  };
  for (const [index, { width, svg }] of pages.entries()) {
    await tab.setViewportSize({ width, height: PAGE.height });
    await show(tab, `<body style="margin: 0; overflow: hidden">${svg}`);
    entries[`${index + 1}.png`] = await sharp(await tab.screenshot())
      .png({ palette: true, colors: 64, dither: 0, effort: 10 })
      .toBuffer();
  }
  writeFileSync(path.join(OUTPUT, file), zipSync(entries, { level: 0, mtime: '2027-01-01T12:00' }));
}

async function main(): Promise<void> {
  mkdirSync(OUTPUT, { recursive: true });
  const browser = await chromium.launch(launchOptions());
  const tab = await browser.newPage();
  await drawComic(tab, borrowedStar);
  await drawComic(tab, rooftopCat);
  await show(tab, readFileSync('scripts/samples/guide.html', 'utf8'));
  await tab.pdf({
    path: path.join(OUTPUT, 'a-short-guide.pdf'),
    preferCSSPageSize: true,
    printBackground: true,
    tagged: true,
    outline: true,
  });
  await browser.close();
}

void main();
