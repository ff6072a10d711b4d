import type { Locator } from '@playwright/test';

import type { Page } from '@/src/engine/document/OpenDocument';

type Spot = Locator | [number, number];

/** Real touches, which the browser turns into pointer events and clicks as it does on a phone. */
export class Finger {
  private session;

  constructor(private readonly page: Page) {}

  private async send(type: string, point?: number[]) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [{ x: point[0], y: point[1] }] : [],
    });
  }

  private async pointOf(spot: Spot) {
    if (Array.isArray(spot)) return spot;
    await spot.tap({ trial: true });
    const { x, y, width, height } = await spot.boundingBox();
    return [x + width / 2, y + height / 2];
  }

  async tap(spot: Spot) {
    const [x, y] = await this.pointOf(spot);
    await this.page.touchscreen.tap(x, y);
  }

  async doubleTap(spot: Spot) {
    const point = await this.pointOf(spot);
    // Sent in a row, so that a busy machine cannot part them.
    this.session ??= await this.page.context().newCDPSession(this.page);
    await Promise.all([0, 1].flatMap(() => [this.send('touchStart', point), this.send('touchEnd')]));
  }

  /** Stays down until `shown` appears. */
  async hold(spot: Spot, shown: Locator) {
    await this.send('touchStart', await this.pointOf(spot));
    await shown.waitFor();
    await this.page.waitForTimeout(200);
    await this.send('touchEnd');
  }

  /** Comes to a stop before it lifts, so that nothing coasts. */
  async drag(from: Spot, byX: number, byY: number) {
    const [x, y] = await this.pointOf(from);
    await this.send('touchStart', [x, y]);
    for (let step = 1; step <= 6; step++)
      await this.send('touchMove', [x + (byX * step) / 6, y + (byY * step) / 6]);
    await this.page.waitForTimeout(150);
    await this.send('touchMove', [x + byX, y + byY + 0.5]);
    await this.send('touchEnd');
  }
}
