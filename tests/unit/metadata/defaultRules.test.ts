import { DEFAULT_RULES, matchRules } from '@/src/features/metadata/domain/rules';
import { automaticMetadata } from '@/src/features/metadata/domain/sources';

/** A file name, the number of the rule that reads it, and the result. */
const NAMES = [
  [
    'Odalys Brenmoor - Lantern Ferry v03.cbz',
    4,
    { title: 'Lantern Ferry', author: ['Odalys Brenmoor'], volume: 3 },
  ],
  [
    'Ínés Quorrané - Le Phare Égaré v02.CBZ',
    4,
    { title: 'Le Phare Égaré', author: ['Ínés Quorrané'], volume: 2 },
  ],
  [
    'Mossbridge Couriers v01 (2019) (Digital) (Quillfox).cbz',
    3,
    { title: 'Mossbridge Couriers', volume: 1, publishedDate: '2019' },
  ],
  [
    'Kettle Knight 100 v02 (2021) (Digital) (Inkmoth).cbz',
    3,
    { title: 'Kettle Knight 100', volume: 2, publishedDate: '2021' },
  ],
  [
    '3.5 Paper Moons v07.5 (2022) (Digital).cbz',
    3,
    { title: '3.5 Paper Moons', volume: 7.5, publishedDate: '2022' },
  ],
  [
    'The_Gravel_Choir_v03_(2004)_(Digital)_(Owlpress).cbr',
    3,
    { title: 'The Gravel Choir', volume: 3, publishedDate: '2004' },
  ],
  [
    'Tin Orchard Vol. 01 - A Taste of Rust (2020) (digital) (Lampwick-Crew).cbr',
    2,
    { title: 'A Taste of Rust', series: 'Tin Orchard', volume: 1, publishedDate: '2020' },
  ],
  [
    'Vesper Patrol 011 (2019) (Digital) (Lampwick-Crew).cbr',
    3,
    { title: 'Vesper Patrol', volume: 11, publishedDate: '2019' },
  ],
  [
    'Neon Drover 2088 #006 (2021) (3 covers) (digital).cbr',
    3,
    { title: 'Neon Drover 2088', volume: 6, publishedDate: '2021' },
  ],
  [
    'Dr. Pellucid - Moth Season 002 (2016) (Webrip).cbz',
    3,
    { title: 'Dr. Pellucid - Moth Season', volume: 2, publishedDate: '2016' },
  ],
  ['Pocket Monsoon_v11_c090-098.zip', 5, { title: 'Pocket Monsoon', volume: 11 }],
  ['Thimble_Regiment_v05[Slowtea&Nightjar].rar', 5, { title: 'Thimble Regiment', volume: 5 }],
  ['Velvet Vandals vol.2.cbz', 5, { title: 'Velvet Vandals', volume: 2 }],
  [
    'The Last Tram to Orrow (2017) (Digital) (Quillfox).cbz',
    6,
    { title: 'The Last Tram to Orrow', publishedDate: '2017' },
  ],
  ['[霧野灯里] 雲海郵便局 第03巻.zip', 1, { title: '雲海郵便局', author: ['霧野灯里'], volume: 3 }],
  ['[綿貫硝平] 苔むす天文台 第1巻.pdf', 1, { title: '苔むす天文台', author: ['綿貫硝平'], volume: 1 }],
  [
    'A Field Guide to Imaginary Lichens, Volume 2.pdf',
    7,
    { title: 'A Field Guide to Imaginary Lichens', volume: 2 },
  ],
  ['Annual Report - Final.pdf', null, { title: 'Annual Report - Final' }],
  ['Annual Report - Final v2.pdf', null, { title: 'Annual Report - Final v2' }],
  ['Invoice #204.pdf', null, { title: 'Invoice #204' }],
  ['[Draft] Garden Plan 12 (2023).pdf', null, { title: '[Draft] Garden Plan 12 (2023)' }],
  ['scan_20240317_0042.pdf', null, { title: 'scan_20240317_0042' }],
  ['Platform 88.cbz', null, { title: 'Platform 88' }],
  [
    'Odalys Brenmoor - The Quiet Estuary (Fennel House, 2011).pdf',
    null,
    { title: 'Odalys Brenmoor - The Quiet Estuary (Fennel House, 2011)' },
  ],
  [
    '(Spring Fair 41) [Pell Arrowby] Tea for Ghost Crabs.zip',
    null,
    { title: '(Spring Fair 41) [Pell Arrowby] Tea for Ghost Crabs' },
  ],
  [
    'Cloud Shepherd - c001-008 (v01) [Nightjar].zip',
    null,
    { title: 'Cloud Shepherd - c001-008 (v01) [Nightjar]' },
  ],
  ['Ember Ledger 029.cbz', null, { title: 'Ember Ledger 029' }],
  [
    'Copper Wren 02 (of 06) (2020) (digital).cbr',
    6,
    { title: 'Copper Wren 02 (of 06)', publishedDate: '2020' },
  ],
  ['[Slowtea]_Umbrella_Republic_v02_ch10.zip', 5, { title: '[Slowtea] Umbrella Republic', volume: 2 }],
  [
    'Starling Protocol - Second Dawn v01.cbz',
    4,
    { title: 'Second Dawn', author: ['Starling Protocol'], volume: 1 },
  ],
  ['Orbit Tailor 2049 - Vol. 1.pdf', 7, { title: 'Orbit Tailor 2049', volume: 1 }],
  ['Kim - Sky Harbor v03.cbz', 4, { title: 'Sky Harbor', author: ['Kim'], volume: 3 }],
];

describe('the default rules', () => {
  test.each(NAMES)('%s', (name, number, expected) => {
    const rule = matchRules(name, DEFAULT_RULES)?.rule;
    expect(rule ? rule.order + 1 : null).toBe(number);
    expect(automaticMetadata(name, DEFAULT_RULES)).toEqual(expected);
  });

  test('read a decomposed name, as macOS writes it, like a composed one', () => {
    for (const [name, , expected] of NAMES.filter(([, number]) => number !== null))
      expect(automaticMetadata(name.normalize('NFD'), DEFAULT_RULES)).toEqual(expected);
  });
});
