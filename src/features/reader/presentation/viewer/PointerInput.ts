import { WHOLE_PAGE } from '@/src/engine/protocol/values';
import { WHEEL_NOTCH, type WheelTick } from '@/src/infrastructure/wheel/contract';

import { canPan, panned, zoomed } from '../../domain/camera';
import type { Point } from '../../domain/geometry';
import { boxOnPage, pagePointAt, pointOnPage } from '../../domain/poses';
import { tapAction } from '../../domain/tapZones';
import { readingSign } from '../../domain/turnStyles';
import type { Footprint } from '../../domain/Viewpoint';
import type { ViewerProps } from './contract';
import { poseOf, steer } from './motion';
import type { ViewerController } from './ViewerController';

export type PointerListeners = Pick<
  ViewerProps,
  'onMiddleTap' | 'onPageTap' | 'onPageLongPress' | 'onPageLongPressDrag'
>;

const DOUBLE_TAP_MS = 260;
const DOUBLE_TAP_REACH = 48;

/** A wheel that has been quiet this long starts a new gesture. */
const WHEEL_PAUSE_MS = 160;
const WHEEL_TURN_DISTANCE = 30;
const WHEEL_POINTS_PER_DOUBLING = 140;

/** What taps, long presses and the wheel do. */
export class PointerInput {
  private listeners: PointerListeners | null = null;
  private waitingTap: {
    at: Point;
    before: Footprint;
    settle(): void;
    timer: ReturnType<typeof setTimeout>;
  } | null = null;
  private heldPage: number | null = null;
  private wheel = { time: -Infinity, by: 0, total: 0, did: null as 'pan' | 'turn' | null };

  constructor(private readonly controller: ViewerController) {}

  listen(listeners: PointerListeners | null): void {
    this.listeners = listeners;
  }

  tap(at: Point): void {
    const { controller, waitingTap } = this;
    if (waitingTap) {
      clearTimeout(waitingTap.timer);
      this.waitingTap = null;
      if (Math.hypot(at.x - waitingTap.at.x, at.y - waitingTap.at.y) < DOUBLE_TAP_REACH) {
        if (waitingTap.before.place !== controller.place) controller.returnTo(waitingTap.before);
        return void controller.toggleZoom(at);
      }
      waitingTap.settle();
    }

    const { scene, pose, footprint } = controller.viewpoint;
    const point = pagePointAt(scene, pose, at);
    const page = point && boxOnPage(scene, point.page, WHOLE_PAGE);
    if (
      page &&
      this.listeners?.onPageTap?.(point.page, point.x, point.y, {
        width: page.width * pose.scale,
        height: page.height * pose.scale,
      })
    )
      return;

    const { step, mayDouble } = tapAction(at, scene.room);
    const settle = () => {
      this.waitingTap = null;
      if (step === 0) this.listeners?.onMiddleTap();
    };
    // A step never waits. It is taken back if the tap turns out to be half of a double one.
    if (step !== 0) controller.goOn(step);
    if (mayDouble)
      this.waitingTap = { at, before: footprint, settle, timer: setTimeout(settle, DOUBLE_TAP_MS) };
  }

  hold(at: Point): void {
    const { scene, pose } = this.controller.viewpoint;
    const point = pagePointAt(scene, pose, at);
    this.heldPage = point?.page ?? null;
    if (point) this.listeners?.onPageLongPress?.(point.page, point.x, point.y);
  }

  dragHeld(at: Point): void {
    const { scene, pose } = this.controller.viewpoint;
    const point = this.heldPage === null ? null : pointOnPage(scene, pose, at, this.heldPage);
    if (point) this.listeners?.onPageLongPressDrag?.(point.page, point.x, point.y);
  }

  turnWheel(tick: WheelTick): void {
    const { motion, viewpoint } = this.controller;
    const { room, limits } = viewpoint.scene;
    const pose = poseOf(motion);
    if (tick.zoom) {
      const growth = 2 ** (-tick.byY / WHEEL_POINTS_PER_DOUBLING);
      return steer(motion, zoomed(pose, pose.scale * growth, tick, limits));
    }

    const sideways = Math.abs(tick.byX) > Math.abs(tick.byY);
    const leftwards = readingSign({ ...room.settings, axis: 'horizontal' });
    const forward = sideways ? tick.byX * leftwards : tick.byY;
    const wheel = this.continueWheel(tick.time, forward);
    if (wheel.did === 'turn') return;

    // A wheel that has nothing to scroll up or down scrolls across, in reading order.
    const crosses =
      !sideways && !canPan(pose, 'vertical', 1, limits) && !canPan(pose, 'vertical', -1, limits);
    const byX = crosses ? forward * leftwards : tick.byX;
    const pans =
      sideways || crosses
        ? canPan(pose, 'horizontal', -byX, limits)
        : canPan(pose, 'vertical', -tick.byY, limits);
    if (!viewpoint.byPanel && (pans || wheel.did === 'pan')) {
      wheel.did = 'pan';
      steer(motion, panned(pose, -byX, -tick.byY, limits));
    } else if (Math.abs(wheel.total) >= WHEEL_TURN_DISTANCE) {
      wheel.did = 'turn';
      this.controller.goOn(wheel.total > 0 ? 1 : -1);
    }
  }

  /** One glide on a trackpad turns one page, and a scroll that reaches a page's end stops there. */
  private continueWheel(time: number, by: number) {
    const before = this.wheel;
    const anotherNotch = before.did === 'turn' && Math.abs(by) >= WHEEL_NOTCH && by === before.by;
    const fresh = anotherNotch || time - before.time > WHEEL_PAUSE_MS || by * before.by < 0;
    this.wheel = { time, by, total: by + (fresh ? 0 : before.total), did: fresh ? null : before.did };
    return this.wheel;
  }
}
