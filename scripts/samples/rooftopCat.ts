import {
  balloon,
  box,
  burst,
  caption,
  type Comic,
  disc,
  fill,
  INK,
  lettering,
  line,
  outlined,
  page,
  panel,
  place,
  soundEffect,
} from './drawing';
import {
  crane,
  curled,
  face,
  GREY,
  haze,
  house,
  lanterns,
  leaping,
  MIST,
  mountain,
  PAPER,
  petals,
  RED,
  sitting,
  speedLines,
} from './rooftopCatArt';

const cover = page('#F6E9D2', [
  disc([600, 1010], 430, RED),
  place([40, 1190], 1, haze(330)),
  place([820, 700], 1, haze(280)),
  place([640, 1030], 1.5, leaping('keen').replaceAll(RED, PAPER), 12),
  place([170, 700], 0.85, crane, 10),
  place([190, 1560], 1.1, house),
  place([960, 1460], 1.3, house),
  lettering([600, 280], 206, INK, 'ROOFTOP'),
  lettering([600, 510], 250, RED, 'CAT'),
]);

const nap = page(PAPER, [
  panel(
    [60, 60, 1080, 940],
    fill(MIST),
    disc([250, 300], 120, RED),
    place([420, 760], 1, mountain),
    place([40, 560], 1, haze(300)),
    place([160, 760], 0.7, house),
    place([760, 660], 1.2, house),
    place([770, 660], 0.95, curled('shut')),
    caption([760, 100], PAPER, 'This story runs right to left.\nSo, in a moment, will Sumi.'),
    lettering([640, 460], 60, INK, 'z z z'),
  ),
  panel(
    [615, 1030, 525, 710],
    speedLines,
    petals(30),
    place([262, 340], 1.4, crane, 8),
    soundEffect([290, 600], 84, PAPER, 'flap flap', 8),
  ),
  panel(
    [60, 1030, 525, 710],
    burst([262, 440], 240, INK),
    place([262, 460], 2.1, face('wide')),
    balloon([262, 120], [262, 250], 'A bird!'),
  ),
]);

const chase = page(PAPER, [
  panel(
    [700, 60, 440, 620],
    fill(MIST),
    place([220, 560], 1, house),
    place([200, 560], 1.05, sitting('keen')),
    balloon([220, 105], [210, 220], 'No bird has\never got away.'),
  ),
  panel(
    [60, 60, 610, 620],
    fill(INK),
    disc([305, 380], 190, PAPER),
    place([305, 390], 1.45, face('glad')),
    caption([305, 95], PAPER, 'No bird had ever\nwoken Sumi before.'),
  ),
  panel(
    [60, 710, 1080, 1030],
    speedLines,
    place([1020, 760], 1, house),
    place([60, 850], 1, house),
    place([620, 470], 1.4, leaping('keen'), 10),
    place([150, 190], 0.75, crane),
    soundEffect([800, 200], 150, RED, 'HUP!', 10),
  ),
]);

const market = page(PAPER, [
  panel(
    [60, 60, 1080, 540],
    fill(MIST),
    place([-60, 290], 1, lanterns),
    place([560, 240], 0.8, leaping('keen')),
    place([130, 150], 0.55, crane),
    caption([860, 75], PAPER, 'Over the market,'),
  ),
  panel(
    [60, 630, 1080, 540],
    fill(PAPER),
    place([640, 500], 0.8, mountain),
    [90, 400, 720, 1010].map((x, index) => place([x, 390 + (index % 2) * 40], 0.55, house)).join(''),
    place([370, 250], 0.55, leaping('keen'), 8),
    place([110, 150], 0.42, crane),
    caption([840, 75], PAPER, 'past the mountain,'),
  ),
  panel(
    [60, 1200, 1080, 540],
    burst([420, 290], 330, INK),
    place([680, 330], 1.2, leaping('wide')),
    place([270, 320], 1, crane),
    caption([730, 75], PAPER, 'to the very last roof in town.'),
  ),
]);

const caught = page(PAPER, [
  burst([560, 900], 520, INK),
  disc([560, 900], 430, RED),
  place([690, 900], 1.9, leaping('glad').replaceAll(RED, PAPER), -14),
  place([280, 1130], 1.15, crane.replaceAll(RED, PAPER), -24),
  soundEffect([600, 400], 220, PAPER, 'GOT YOU!', -6),
]);

const message = page(PAPER, [
  panel(
    [615, 60, 525, 760],
    fill(MIST),
    place([262, 690], 1.2, house),
    place([330, 690], 1.15, sitting('wide')),
    place([120, 650], 0.65, crane, -20),
    balloon([280, 130], [310, 290], 'This bird is\nrather flat.'),
  ),
  panel(
    [60, 60, 525, 760],
    fill(GREY),
    place(
      [262, 440],
      1,
      outlined(5, box([-200, -200, 400, 400], RED)) +
        line('M-200 -200L200 200M200 -200L-200 200M0 -200V200M-200 0H200', '#B42C20', 3) +
        lettering([0, -70], 58, PAPER, 'Sumi,\ndinner is\nready. Come\nhome!'),
      -7,
    ),
    caption([262, 85], PAPER, 'It came unfolded.'),
  ),
  panel(
    [60, 850, 1080, 890],
    fill(MIST),
    disc([540, 600], 330, RED),
    petals(50),
    place([540, 690], 1.5, house),
    place([530, 690], 1.2, sitting('keen').replaceAll(RED, PAPER)),
    balloon([820, 170], [640, 340], 'Home is forty\nroofs away.'),
    balloon([220, 270], [410, 400], 'Nap first.'),
    caption([150, 810], PAPER, 'The end'),
  ),
]);

const backCover = page(INK, [
  disc([600, 860], 330, '#F6E9D2'),
  place([590, 950], 1.3, curled('shut')),
  place([660, 730], 0.5, crane),
  lettering([600, 1340], 48, PAPER, 'Dinner waited.', 600),
]);

export const rooftopCat: Comic = {
  file: 'rooftop-cat.cbz',
  comicInfo: { Title: 'Rooftop Cat', Genre: 'Manga', Tags: 'sample', Manga: 'YesAndRightToLeft' },
  pages: [cover, nap, chase, market, caught, message, backCover],
};
