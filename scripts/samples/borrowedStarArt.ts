import {
  box,
  disc,
  faded,
  fill,
  INK,
  jitter,
  line,
  outlined,
  place,
  type Point,
  polar,
  repeat,
  shape,
} from './drawing';

export const CREAM = '#FFF6E3';
export const CORAL = '#F2654E';
export const GOLD = '#FFD045';
export const SKY = '#7CD0FF';

export const DUSK = ['#5B4B9A', '#9A5C9E', '#E5788A', '#FFAE78'];
export const NIGHT = ['#16204A', '#1C2A5E', '#243873', '#2E4A8C'];
export const DAWN = ['#7CC4F2', '#B4DDF2', '#FFE3C0', '#FFC38F'];
const WATER = ['#2A78B5', '#1F5E9C', '#184A82', '#123766'];

/** Bands of colour down to the horizon. */
export function sky(bands: string[], horizon: number): string {
  const band = (color: string, index: number) =>
    index === 0 ? fill(color) : box([0, horizon * (0.22 + index * 0.2), 2400, 1800], color);
  return bands.map(band).join('');
}

export function night(horizon: number): string {
  const speck = (index: number) =>
    disc([jitter(index) * 2400, jitter(index + 500) * horizon], 1.5 + jitter(index + 900) * 3, CREAM);
  return sky(NIGHT, horizon) + repeat(Math.round(horizon / 7), speck);
}

export function sea(top: number, wave = 70): string {
  const crests = `q${wave} ${wave * 0.7} ${wave * 2} 0`.repeat(Math.ceil(1300 / wave));
  const row = (color: string, index: number) =>
    shape(`M${-wave * (index % 2) - 20} ${top + index * wave}${crests}V1900H-200Z`, color);
  return WATER.map(row).join('');
}

export function glow(at: Point, radius: number): string {
  return repeat(3, (ring) => faded(0.17, disc(at, radius * (1 - ring * 0.24), GOLD)));
}

export const rain = faded(
  0.4,
  repeat(130, (drop) => line(`M${jitter(drop) * 1200} ${jitter(drop + 300) * 1000}l-22 54`, SKY, 4)),
);

export function cloud(color: string): string {
  return box([-170, -50, 340, 70], color, 35) + disc([-50, -55], 62, color) + disc([45, -70], 78, color);
}

export const island =
  outlined(7, shape('M-330 260L-260 90L-190 60L-150 -4H150L200 70L280 100L350 260Z', '#3B3F6B')) +
  shape('M60 0H148L198 72L277 103L345 256H130L150 120Z', '#2A2E55');

/** Stands on the origin; its lamp is 590 above. */
export function lighthouse(lit: boolean): string {
  const stripe = (top: number) => {
    const half = (y: number) => 105 + y * 0.075;
    return shape(
      `M${-half(top)} ${top}H${half(top)}L${half(top + 100)} ${top + 100}H${-half(top + 100)}Z`,
      CORAL,
    );
  };
  const beams = [1, 0.5].map((spread) => {
    const rise = 520 * spread;
    return faded(
      0.4,
      shape(`M-3600 ${-590 - rise}L3600 ${-590 + rise}V${-590 - rise}L-3600 ${-590 + rise}Z`, GOLD),
    );
  });
  return (
    (lit ? beams.join('') + glow([0, -590], 220) : '') +
    outlined(
      7,
      shape('M-105 0L-66 -520H66L105 0Z', CREAM),
      stripe(-420),
      stripe(-220),
      shape('M-26 0V-56a26 26 0 0 1 52 0V0Z', INK),
      disc([0, -270], 15, lit ? GOLD : INK),
      box([-56, -645, 112, 110], lit ? GOLD : '#3A4A7C'),
      shape('M-78 -645Q0 -745 78 -645Z', CORAL),
      disc([0, -708], 11, GOLD),
      box([-96, -540, 192, 24], CREAM, 8),
    )
  );
}

export const boat = outlined(
  6,
  box([10, -150, 32, 60], GOLD),
  box([-70, -105, 135, 70], CREAM, 10),
  repeat(3, (port) => disc([-40 + port * 38, -74], 10, GOLD)),
  shape('M-150 -58Q0 -28 135 -44L105 36H-95Z', CORAL),
);

const EYES = {
  glad: line('M-44 -206q16 -26 32 0M12 -206q16 -26 32 0', SKY, 9),
  wide: disc([-27, -213], 17, SKY) + disc([27, -213], 17, SKY),
  worried: shape('M-44 -212L-13 -226V-200H-44ZM44 -212L13 -226V-200H44Z', SKY),
};
const ARMS = {
  down: 'M-50 -125Q-92 -108 -88 -62M50 -125Q92 -108 88 -62',
  waving: 'M-50 -125Q-92 -108 -88 -62M50 -120Q122 -122 124 -205',
  raised: 'M-50 -120Q-150 -200 -74 -322M50 -120Q150 -200 74 -322',
};

export function pip(eyes: keyof typeof EYES, arms: keyof typeof ARMS): string {
  const limbs = `${ARMS[arms]}M-24 -50V-10h-14M24 -50V-10h14`;
  return (
    line(limbs, INK, 28) +
    line(limbs, '#B9C6DE', 16) +
    outlined(
      6,
      line('M0 -268V-292', INK, 6),
      disc([0, -298], 10, CORAL),
      box([-56, -156, 112, 112], CORAL, 30),
      disc([0, -104], 17, GOLD),
      box([-80, -268, 160, 114], CREAM, 44),
      box([-60, -246, 120, 68], INK, 30),
    ) +
    EYES[eyes]
  );
}

export function star(mood: 'dazed' | 'glad'): string {
  const points = `M${repeat(10, (corner) => `${polar(corner % 2 ? 48 : 84, corner / 10)} `)}Z`;
  const eyes =
    mood === 'glad'
      ? disc([-19, -6], 6, INK, 9) + disc([19, -6], 6, INK, 9) + line('M-11 14q11 13 22 0', INK, 5)
      : line('M-28 -14l14 8l-14 8M28 -14l-14 8l14 8M-12 22q6 -8 12 0t12 0', INK, 5);
  const cheeks = faded(0.5, disc([-34, 13], 9, CORAL) + disc([34, 13], 9, CORAL));
  return line(points, INK, 28) + line(points, GOLD, 16) + shape(points, GOLD) + cheeks + eyes;
}

export function carrying(): string {
  return glow([0, -390], 260) + place([0, -392], 1, star('glad')) + pip('glad', 'raised');
}

export const deadBulb = outlined(
  7,
  shape('M-45 110C-45 50 -115 20 -115 -60a115 115 0 0 1 230 0C115 20 45 50 45 110Z', '#56679E'),
  line('M-20 105L-38 -20l24 14M20 105L38 -20l-14 -22M30 -170l-22 44l30 18l-18 34', INK, 6),
  box([-52, 110, 104, 200], '#B9C6DE', 12),
  line('M-52 145h104M-52 180h104', INK, 6),
);

/** Rises to the right from the origin. */
export const stairs = outlined(7, shape(`M0 0${'v-70h120'.repeat(11)}V200H0Z`, '#56679E'));
