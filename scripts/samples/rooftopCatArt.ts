import { box, disc, INK, jitter, line, outlined, place, repeat, shape } from './drawing';

export const PAPER = '#FBF8F1';
export const RED = '#E0402F';
export const GREY = '#B9BBC4';
export const MIST = '#E4E3E1';

const EYES = {
  shut: line('M-44 -2q14 14 28 0M16 -2q14 14 28 0', PAPER, 5),
  glad: line('M-44 4q14 -20 28 0M16 4q14 -20 28 0', PAPER, 5),
  wide: [-30, 30].map((x) => disc([x, -2], 20, PAPER) + disc([x - 6, -5], 10, INK, 14)).join(''),
  keen: [-30, 30]
    .map((x) => shape(`M${x - 20} -8h40a20 20 0 0 1 -40 0Z`, PAPER) + disc([x - 7, -3], 5, INK, 11))
    .join(''),
};
type Eyes = keyof typeof EYES;

export function face(eyes: Eyes): string {
  return (
    line('M-64 14l-46 -8M-64 28l-44 10M64 14l46 -8M64 28l44 10', INK, 3.5) +
    disc([0, 48], 50, RED, 26) +
    outlined(8, shape('M-68 -10L-62 -88L-14 -52H14L62 -88L68 -10Z', INK)) +
    disc([0, 0], 78, INK, 62) +
    shape('M-55 -70L-34 -52L-56 -40ZM55 -70L34 -52L56 -40Z', GREY) +
    EYES[eyes] +
    shape('M-7 18h14l-7 9Z', RED) +
    line('M-16 34q9 8 16 -4q7 12 16 4', PAPER, 3) +
    outlined(3, disc([0, 78], 11, PAPER))
  );
}

export function sitting(eyes: Eyes): string {
  return (
    line('M60 -16C170 -10 170 -100 130 -130S120 -200 150 -205', INK, 26) +
    shape('M-62 0C-84 -70 -60 -150 -36 -190H40C90 -130 124 -40 78 0Z', INK) +
    disc([-36, -8], 24, PAPER, 13) +
    disc([18, -8], 24, PAPER, 13) +
    place([0, -220], 1, face(eyes))
  );
}

export function curled(eyes: Eyes): string {
  return (
    shape('M-120 0C-130 -170 170 -190 160 0Z', INK) +
    line('M140 -14C210 0 200 70 176 104', INK, 26) +
    place([-104, -72], 0.92, face(eyes), -8)
  );
}

/** Leftwards, the way that the story is read. */
export function leaping(eyes: Eyes): string {
  return (
    line('M120 0C190 -10 200 -90 280 -84', INK, 24) +
    line('M-70 0Q20 -34 100 8', INK, 100) +
    line('M-80 20L-196 58M-60 30L-150 92M104 24L170 84L246 96M80 34L130 112L196 136', INK, 30) +
    place([-130, -56], 0.95, face(eyes), -6)
  );
}

export const crane = outlined(
  4,
  shape('M-10 10L-34 -128L52 0Z', '#B42C20'),
  shape('M30 34L138 -62L60 46Z', RED),
  shape('M-30 44L-104 -52L-140 -24L-108 -70L-8 16Z', RED),
  shape('M-44 30L8 -10L66 34L10 58Z', '#B42C20'),
  shape('M-18 26L74 -142L54 30Z', RED),
);

export const mountain =
  outlined(5, shape('M-700 0Q-240 -150 -80 -420H80Q240 -150 700 0Z', GREY)) +
  outlined(
    5,
    shape(
      'M-80 -420H80Q122 -350 180 -290L104 -316L66 -262L8 -320L-54 -266L-96 -318L-180 -290Q-122 -350 -80 -420Z',
      PAPER,
    ),
  );

/** The middle of its ridge is at the origin. */
export const house = outlined(
  5,
  box([-220, 140, 440, 900], PAPER),
  line('M-220 370H220M-160 140V1000M160 140V1000', INK, 5),
  box([-100, 210, 200, 120], MIST),
  line('M-50 210v120M0 210v120M50 210v120M-100 270h200', INK, 4),
  shape('M-190 14H190Q220 120 300 140Q290 166 250 166H-250Q-290 166 -300 140Q-220 120 -190 14Z', '#6C7083'),
  repeat(9, (tile) => line(`M${(tile - 4) * 40} 16q${(tile - 4) * 3} 100 ${(tile - 4) * 17} 148`, INK, 4)),
  box([-205, 0, 410, 22], PAPER, 8),
);

/** Hangs from the origin, to the right. */
export const lanterns =
  line('M0 0Q600 220 1200 0', INK, 5) +
  repeat(6, (index) => {
    const along = (index + 0.5) / 6;
    const lantern = outlined(
      4,
      box([-22, 0, 44, 124], INK, 4),
      disc([0, 62], 46, index % 2 ? PAPER : RED, 52),
      line('M-40 40h80M-46 62h92M-40 84h80', INK, 2),
    );
    return place([along * 1200, 440 * along * (1 - along)], 1, lantern);
  });

export function haze(width: number): string {
  return box([0, 0, width, 44], PAPER, 22) + box([width * 0.3, 40, width * 0.9, 44], PAPER, 22);
}

export const speedLines = repeat(46, (index) =>
  line(
    `M${jitter(index) * 1300 - 250} ${index * 23}h${160 + jitter(index + 60) * 420}`,
    GREY,
    2 + jitter(index + 7) * 4,
  ),
);

export function petals(count: number): string {
  return repeat(count, (index) =>
    place(
      [jitter(index + 40) * 1200, jitter(index + 80) * 1300],
      0.6 + jitter(index) * 0.6,
      shape('M0 0q14 -16 30 0q-14 14 -30 0Z', '#F0A79C'),
      jitter(index + 3) * 180,
    ),
  );
}
