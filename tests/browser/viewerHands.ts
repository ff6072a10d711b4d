import type { Page } from '@playwright/test';

import { expect } from './support/test';

type Point = [number, number];

export const frame = (page: Page, number: number) => page.getByTestId(`page-${number}`);

/** A page's rectangle in the window, and its opacity after that of everything around it. */
export function lookOf(page: Page, number: number) {
  return frame(page, number).evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    let opacity = 1;
    for (let node = element; node; node = node.parentElement) opacity *= +getComputedStyle(node).opacity;
    return { x, y, width, height, opacity };
  });
}

/** Waits until each of these measures of a page is right: within a point and a half, opacity within 0.02. */
export async function expectLook(page: Page, number: number, wanted: Record<string, number>) {
  await expect(async () => {
    const look = await lookOf(page, number);
    const wrong = Object.keys(wanted).filter(
      (key) => Math.abs(look[key] - wanted[key]) > (key === 'opacity' ? 0.02 : 1.5),
    );
    expect(wrong, `page ${number} is ${JSON.stringify(look)}, not ${JSON.stringify(wanted)}`).toEqual([]);
  }).toPass({ timeout: 20_000, intervals: [30] });
}

/** Drags the mouse and keeps its button down. */
export async function dragAndHold(page: Page, from: Point, to: Point) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 6 });
}

export async function drag(page: Page, from: Point, to: Point) {
  await dragAndHold(page, from, to);
  await page.mouse.up();
}

/** Moves two fingers apart or together, one on each side of a point. */
export async function pinch(page: Page, [x, y]: Point, fromGap: number, toGap: number) {
  const STEPS = 12;
  const touch = await page.context().newCDPSession(page);
  const send = (type, gap?: number) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap ? [-1, 1].map((side) => ({ id: side + 1, x: x + (side * gap) / 2, y })) : [],
    });
  await send('touchStart', fromGap);
  for (let step = 1; step <= STEPS; step++)
    await send('touchMove', fromGap + ((toGap - fromGap) * step) / STEPS);
  await send('touchEnd');
  await touch.detach();
}

export async function pressTimes(page: Page, key: string, times: number) {
  for (let press = 0; press < times; press++) await page.keyboard.press(key);
}

/** The point of a page, as fractions of it, that lies under a point of the window. */
export async function pointUnder(page: Page, number: number, [x, y]: Point) {
  const look = await lookOf(page, number);
  return { x: (x - look.x) / look.width, y: (y - look.y) / look.height };
}
