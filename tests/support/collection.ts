import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { drawPage, writeComic } from './comics';

const TITLES = [
  'Winter Post',
  'A Borrowed Oar',
  'The Ninth Lamp',
  '24 Bells',
  'Low Water',
  'Glass Rain',
  'Moth Season',
];
const titleOf = (number) => TITLES[Math.floor(number) % TITLES.length];
const padded = (number, digits = 2) => String(number).padStart(digits, '0');
const upTo = (last, first = 1) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const yearOf = (number) => 2011 + Math.floor(number / 4);
const inVolumes = (number) => `Vol.${Math.ceil(number / 5)} Ch.${number} - ${titleOf(number)}`;

/** A series, its numbers, the path of each, and what its ComicInfo.xml holds beside Series and Number. */
const RUNS = [
  [
    'Mossbridge Couriers',
    upTo(60),
    (n) =>
      `Manga/Mossbridge Couriers/Mossbridge Couriers v${padded(n)} (${yearOf(n)}) (Digital) (Quillfox).cbz`,
  ],
  [
    'Kettle Knight 100',
    upTo(30),
    (n) => `Manga/Kettle Knight 100/Kettle Knight 100 v${padded(n)} (${yearOf(n)}) (Digital).cbz`,
  ],
  [
    'Vesper Patrol',
    upTo(18),
    (n) => `Western/Vesper Patrol (2011)/Vesper Patrol ${padded(n, 3)} (${yearOf(n)}) (Lampwick-Crew).cbz`,
  ],
  ['Thimble&!', upTo(15), (n) => `Manga/Thimble/Thimble&!_Vol.${n}_[Slowtea].zip`],
  ['雲海郵便局', upTo(34), (n) => `漫画/(一般コミック) [霧野灯里] 雲海郵便局 第${padded(n)}巻.zip`],
  ['苔むす天文台', upTo(10), (n) => `漫画/[綿貫硝平] 苔むす天文台 第${padded(n)}巻.zip`],
  ['Fjord Ledger', upTo(13), (n) => `Manga/Fjord Ledger/fl${n}.cbz`, () => ({ Manga: 'YesAndRightToLeft' })],
  [
    'The Tin Orchard',
    upTo(7),
    (n) => `Western/The Tin Orchard/The Tin Orchard #${n} - ${titleOf(n)}.cbz`,
    (n) => ({ Title: titleOf(n), Volume: 1989 }),
  ],
  [
    'Umbrella Republic',
    [...upTo(12), 12.5, ...upTo(24, 13)],
    (n) => `Downloads/Umbrella Republic/Nightjar Scans_${inVolumes(n)}.cbz`,
    (n) => ({ Title: inVolumes(n) }),
  ],
  [
    'Stairwell of Stars',
    upTo(20),
    (n) => `Downloads/Stairwell of Stars/[Season 1] Ep. ${n}.cbz`,
    (n) => ({ Title: `[Season 1] Ep. ${n}` }),
  ],
  [
    'Cloud Shepherd',
    upTo(117, 98),
    (n) =>
      `Manga/Cloud Shepherd/Cloud Shepherd - c${padded(n, 3)} (v${Math.ceil(n / 5)}) [Slate Press] [Digital].cbz`,
  ],
  ['Pélagie', upTo(7), (n) => `BD/Pélagie/Pélagie - T${padded(n)} - ${titleOf(n)}.cbz`],
  ['Dandelion Engine', upTo(20), (n) => `Downloads/Dandelion Engine/Chapter ${n}.cbz`],
  ['Ochre Period', upTo(12), (n) => `Downloads/Ochre Period/Chapter ${n}.cbz`],
  ['卓球の庭', upTo(5), (n) => `漫画/卓球の庭/${padded(n)}.zip`],
  [null, [1], () => 'Western/The Last Tram to Orrow (2017) (Digital) (Quillfox).cbz'],
  [null, [1], () => 'Western/Tea for Ghost Crabs.cbz'],
];

const comicInfo = (fields) =>
  `<ComicInfo>${Object.entries(fields)
    .map(([name, text]) => `<${name}>${text}</${name}>`)
    .join('')}</ComicInfo>`;

/** A collector's folders: 15 series and two single books. The quick run takes three books of each series. */
export async function writeCollection(folder: string) {
  const pages = ['#cc3333', '#3333cc'].map((color) => drawPage([200, 300], color));
  const files = [];
  const series = {};
  for (const [name, numbers, pathOf, infoOf] of RUNS) {
    for (const number of process.env.FULL_RUN ? numbers : new Set([...numbers.slice(0, 2), numbers.at(-1)])) {
      const file = { name: pathOf(number), path: path.join(folder, pathOf(number)) };
      const info = infoOf && {
        'ComicInfo.xml': comicInfo({ Series: name, Number: number, ...infoOf(number) }),
      };
      mkdirSync(path.dirname(file.path), { recursive: true });
      writeFileSync(file.path, await writeComic(pages, { 'source.txt': file.name, ...info }));
      files.push(file);
      if (name) (series[name] ??= []).push(path.basename(file.name));
    }
  }
  return { files, series };
}
