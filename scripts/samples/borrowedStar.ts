import {
  boat,
  carrying,
  cloud,
  CORAL,
  CREAM,
  DAWN,
  deadBulb,
  DUSK,
  glow,
  GOLD,
  island,
  lighthouse,
  NIGHT,
  night,
  pip,
  rain,
  sea,
  SKY,
  sky,
  stairs,
  star,
} from './borrowedStarArt';
import {
  balloon,
  box,
  burst,
  caption,
  type Comic,
  disc,
  faded,
  fill,
  INK,
  lettering,
  line,
  outlined,
  page,
  panel,
  place,
  shape,
  soundEffect,
} from './drawing';

const NOTE = '#FFE9A8';
const ROOM = '#243873';

const cover = page(CREAM, [
  night(1500),
  place([780, 1440], 1.02, lighthouse(true) + island),
  place([780, 842], 0.46, star('glad')),
  sea(1530, 80),
  place([230, 1590], 0.9, boat, -6),
  place([950, 1462], 0.52, pip('glad', 'waving')),
  lettering([600, 170], 64, SKY, 'THE', 600),
  lettering([600, 340], 176, CREAM, 'BORROWED'),
  lettering([600, 560], 250, GOLD, 'STAR'),
]);

const evening = page(CREAM, [
  panel(
    [60, 60, 1080, 960],
    sky(DUSK, 760),
    disc([270, 750], 150, GOLD),
    place([930, 470], 0.7, cloud('#FFC9B0')),
    place([150, 430], 0.55, cloud('#FFC9B0')),
    place([740, 740], 0.8, lighthouse(false) + island),
    sea(790, 50),
    caption([300, 100], NOTE, 'At the far end of the sea\nstood a lighthouse.'),
  ),
  panel(
    [60, 1050, 525, 690],
    sky(DUSK, 640),
    outlined(7, box([-10, 630, 560, 90], '#3B3F6B')),
    place([250, 640], 1.35, pip('glad', 'waving')),
    caption([262, 95], NOTE, 'Pip had lit its lamp\n9,999 nights in a row.'),
  ),
  panel(
    [615, 1050, 525, 690],
    fill(SKY),
    disc([262, 520], 250, '#B4E4FF'),
    place([262, 900], 2.1, pip('wide', 'down')),
    balloon([262, 125], [240, 262], 'Ten thousand,\nhere we go!'),
  ),
]);

const blackout = page(CREAM, [
  panel(
    [60, 60, 525, 620],
    fill(GOLD),
    burst([262, 340], 210, CREAM),
    place([262, 370], 1, deadBulb),
    soundEffect([262, 160], 140, CORAL, 'POP!', -8),
  ),
  panel(
    [615, 60, 525, 620],
    fill(INK),
    disc([205, 410], 36, SKY),
    disc([320, 410], 36, SKY),
    balloon([300, 170], [270, 310], 'Oh.'),
  ),
  panel(
    [60, 710, 1080, 1030],
    sky(NIGHT, 760),
    place([250, 330], 1.4, cloud('#3A4A7C')),
    place([720, 250], 1.1, cloud('#3A4A7C')),
    shape('M330 350l-60 130h46l-50 130l130 -170h-50l50 -90Z', GOLD),
    place([920, 670], 0.42, lighthouse(false) + island),
    sea(700, 100),
    place([380, 820], 1.35, boat, -14),
    rain,
    caption([540, 90], NOTE, 'And the night ferry was already on its way.'),
    balloon([640, 540], [490, 680], 'Where is\nthe light?'),
  ),
]);

const visitor = page(CREAM, [
  panel(
    [60, 60, 1080, 560],
    night(560),
    faded(0.5, shape('M1100 -40L410 310L450 390Z', GOLD)),
    glow([420, 360], 170),
    place([420, 360], 0.7, star('dazed'), -30),
    place([140, 690], 1.1, pip('worried', 'down')),
    caption([290, 80], NOTE, 'Then something fell.'),
    soundEffect([830, 440], 96, SKY, 'wheeee', -24),
  ),
  panel(
    [60, 650, 440, 1090],
    night(760),
    glow([220, 760], 280),
    line('M110 720q-20 -90 -70 -120M330 720q20 -90 70 -120M160 620l-20 -70M280 620l20 -70', SKY, 16),
    sea(780, 70),
    place([220, 770], 1.3, star('dazed'), 16),
    soundEffect([220, 400], 104, CREAM, 'PLISH!', -10),
  ),
  panel(
    [530, 650, 610, 1090],
    night(900),
    glow([450, 860], 270),
    outlined(7, shape('M-10 980L320 970L420 940L620 960V1100H-10Z', '#3B3F6B')),
    place([170, 985], 1.25, pip('wide', 'down')),
    place([450, 860], 1.05, star('glad')),
    balloon([340, 170], [520, 760], 'I slipped. Do you\nhave a way up?'),
    balloon([215, 430], [185, 580], '212 steps.\nCan you shine?'),
  ),
]);

const lit = page(
  CREAM,
  [
    night(1400),
    place([1750, 1420], 1.5, lighthouse(true) + island),
    place([1750, 538], 0.7, star('glad')),
    sea(1460, 100),
    place([620, 1590], 1.7, boat, -4),
    balloon([880, 1170], [750, 1340], 'There it is!\nHard to port!'),
    caption([520, 130], NOTE, 'Nobody had ever seen a light like it.'),
  ],
  2400,
);

const climb = page(CREAM, [
  panel(
    [60, 60, 1080, 1060],
    fill(ROOM),
    outlined(
      7,
      shape('M130 470V270a90 90 0 0 1 180 0V470Z', NIGHT[0] ?? INK),
      line('M220 180V470M130 330H310', INK, 7),
    ),
    place([-60, 1130], 1, stairs),
    place([600, 710], 1.15, carrying(), 5),
    soundEffect([170, 840], 60, SKY, 'clank', -26),
    soundEffect([350, 720], 72, SKY, 'clank', -26),
    caption([800, 970], NOTE, 'Pip had never\nclimbed so fast.'),
  ),
  panel(
    [60, 1150, 525, 590],
    fill(ROOM),
    glow([262, 400], 300),
    place([262, 400], 1.5, star('dazed')),
    balloon([262, 120], [262, 236], 'I am only\na small star.'),
  ),
  panel(
    [615, 1150, 525, 590],
    fill(GOLD),
    place([262, 810], 1.8, pip('glad', 'down')),
    balloon([262, 115], [290, 240], 'It is only\na small ferry.'),
  ),
]);

const morning = page(CREAM, [
  panel(
    [60, 60, 1080, 620],
    sky(DAWN, 470),
    disc([830, 470], 130, GOLD),
    place([640, 240], 0.6, cloud('#fff')),
    sea(450, 50),
    place([330, 510], 1.15, boat),
    soundEffect([560, 350], 64, CREAM, 'toot toot', -12),
    caption([370, 80], NOTE, 'By morning, everyone was home.'),
  ),
  panel(
    [60, 710, 1080, 1030],
    sky(DAWN, 1000),
    place([870, 780], 1.1, cloud('#fff')),
    line('M470 760Q760 640 840 330', '#fff', 14).replace('/>', ' stroke-dasharray="1 34"/>'),
    glow([870, 210], 190),
    place([870, 210], 1, star('glad'), 14),
    outlined(7, box([-10, 950, 620, 100], CREAM, 14)),
    place([270, 955], 1.4, pip('glad', 'waving')),
    balloon([480, 170], [730, 220], 'Same time\ntomorrow?'),
    balloon([220, 390], [240, 510], 'Mind the step!'),
    caption([920, 950], NOTE, 'The end'),
  ),
]);

export const borrowedStar: Comic = {
  file: 'the-borrowed-star.cbz',
  comicInfo: { Title: 'The Borrowed Star', Genre: 'Adventure', Tags: 'sample', Manga: 'No' },
  pages: [cover, evening, blackout, visitor, climb, lit, morning],
};
