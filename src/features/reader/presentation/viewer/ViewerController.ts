import type { Rect } from '@/src/engine/protocol/values';
import type { Place } from '@/src/features/books/domain/place';
import type { BookFile } from '@/src/infrastructure/engine/contract';
import { createCell, type Cell } from '@/src/shared/cell';
import { clamp } from '@/src/shared/numbers';

import { PageMeasures } from '../../data/pages/PageMeasures';
import { samePose, type Pose } from '../../domain/camera';
import { Reading, type Layout } from '../../domain/Reading';
import { isContinuous, sheetWith } from '../../domain/scene';
import { pagesOf } from '../../domain/spreads';
import type { ViewerHandle, ViewerProps } from './contract';
import { boundsOf, createMotion, moveCamera, turnTo, type Motion } from './motion';
import { sameViewState, viewStateOf, type Seen, type ViewState } from './viewState';

type Listeners = Pick<ViewerProps, 'onNavigate' | 'onVisiblePages'>;

export interface MotionReport extends Seen {
  owner: number;
  steeredAt: number;
}

const REST_AFTER_MS = 120;

/**
 * Joins the reading, which always knows the place at once, to the motion and to React, which follow it.
 * Taps and keys act on the reading alone, so none is lost however far behind the screen is.
 */
export class ViewerController implements ViewerHandle {
  readonly measures: PageMeasures;
  readonly reading: Reading;
  readonly motion: Motion;
  readonly state: Cell<ViewState>;

  private listeners: Listeners | null = null;
  private order = 0;
  private seen: Seen;
  private rested: Pose;
  private restTimer: ReturnType<typeof setTimeout> | null = null;
  private steering = false;
  private landing = true;
  private toldPlace: Place;
  private toldPages = '';

  constructor(
    readonly file: BookFile,
    layout: Layout,
    place: Place,
  ) {
    this.measures = new PageMeasures(file, (pages) => this.onMeasured(pages));
    this.reading = new Reading(layout, this.measures, place);
    const { scene, pose } = this.reading;
    this.motion = createMotion(scene, pose);
    this.seen = { position: scene.current.turn, pose };
    this.rested = pose;
    this.toldPlace = this.reading.place;
    this.state = createCell(viewStateOf(scene, this.seen, { rested: pose, moving: false, landing: true }));
  }

  listen(listeners: Listeners): void {
    this.listeners = listeners;
    this.tell();
  }

  /** Reports a scroll that has not come to rest yet. */
  close(): void {
    if (this.restTimer) this.rest();
    this.listeners = null;
  }

  configure(layout: Layout): void {
    if (this.reading.configure(layout)) this.show(false);
    else this.publish();
  }

  turn = (direction: 1 | -1): void => {
    if (this.reading.turn(direction)) this.show(true);
  };

  step = (direction: 1 | -1): void => {
    if (this.reading.step(direction)) this.show(true);
  };

  goTo = (page: number, spot?: Rect): void => {
    const { scene } = this.reading;
    this.reading.goTo(page, spot);
    if (!sheetWith(scene, this.reading.place.page)) this.landing = true;
    this.show(false);
  };

  glideTo(pose: Pose): void {
    this.reading.lookFrom(pose);
    this.show(true);
  }

  onPageReady = (): void => {
    this.landing = false;
    this.publish();
  };

  /** A swipe, which is already moving the page, has decided on a turn. */
  onSwiped = (turn: number, order: number): void => {
    if (order !== this.order) return;
    this.reading.arriveAt(turn);
    this.handCameraOver();
    this.publish();
  };

  onMotion = ({ owner, steeredAt, ...seen }: MotionReport): void => {
    const { reading } = this;
    if (!isContinuous(reading.scene.room) && owner !== reading.scene.current.turn) return;
    if (seen.position === this.seen.position && samePose(seen.pose, this.seen.pose, 0.01)) return;
    this.seen = seen;
    if (steeredAt === this.order && !samePose(seen.pose, reading.pose, 0.01)) {
      this.steering = true;
      const { scene } = reading;
      reading.lookFrom(seen.pose);
      // The end of the book came into the scene only now, and the scroll has run past it.
      if (reading.scene !== scene && !samePose(seen.pose, reading.pose)) this.moveCamera(false);
    }
    this.awaitRest();
    this.publish();
  };

  private onMeasured(pages: number[]): void {
    const { pose } = this.reading;
    this.reading.remeasure(pages, this.steering);
    if (!samePose(pose, this.reading.pose, 0.01)) this.moveCamera(false);
    this.publish();
  }

  /** Sends the screen to where the reading now is, overruling any gesture. */
  private show(animated: boolean): void {
    const { room, current } = this.reading.scene;
    const paged = !isContinuous(room);
    const turned = current.turn !== this.state.get().scene.current.turn;
    const glides = animated && paged && room.settings.style !== 'instant';
    this.motion.order.set(++this.order);
    this.steering = false;

    if (paged && turned) {
      this.handCameraOver();
    } else {
      this.motion.owner.set(current.turn);
      this.moveCamera(animated);
    }

    // After quick taps the glide starts from the sheet next door, as earlier ones are gone.
    const position = glides ? clamp(this.seen.position, current.turn - 1, current.turn + 1) : current.turn;
    if (position !== this.seen.position) this.motion.position.set(position);
    this.seen = { ...this.seen, position };
    turnTo(this.motion, current.turn, glides);
    this.publish();
    if (animated) this.awaitRest();
  }

  private handCameraOver(): void {
    this.motion.parked.set({ turn: this.state.get().scene.current.turn, pose: this.seen.pose });
    this.motion.owner.set(this.reading.scene.current.turn);
    this.moveCamera(false);
  }

  private moveCamera(animated: boolean): void {
    const { pose } = this.reading;
    this.motion.steeredAt.set(-1);
    moveCamera(this.motion, pose, animated);
    if (animated) return;
    this.seen = { ...this.seen, pose };
    this.rested = pose;
  }

  private awaitRest(): void {
    if (this.restTimer) clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => this.rest(), REST_AFTER_MS);
  }

  private rest(): void {
    if (this.restTimer) clearTimeout(this.restTimer);
    this.restTimer = null;
    this.steering = false;
    this.rested = this.seen.pose;
    if (this.seen.position === this.reading.scene.current.turn) this.motion.parked.set(null);
    this.publish();
  }

  private publish(): void {
    const { scene } = this.reading;
    const before = this.state.get();
    if (scene !== before.scene) this.motion.bounds.set(boundsOf(scene));
    const state = viewStateOf(scene, this.seen, {
      rested: this.rested,
      moving: this.restTimer !== null,
      landing: this.landing,
    });
    if (!sameViewState(state, before)) this.state.set(state);
    this.tell();
  }

  private tell(): void {
    if (!this.listeners) return;
    const { place, scene } = this.reading;
    // Within a page, a scroll is reported once it stops.
    const due =
      place.page !== this.toldPlace.page || (place.offset !== this.toldPlace.offset && !this.steering);
    if (due) {
      this.toldPlace = place;
      this.listeners.onNavigate(place);
    }
    const pages = pagesOf(scene.current.spread);
    if (pages.join() !== this.toldPages) {
      this.toldPages = pages.join();
      this.listeners.onVisiblePages(pages);
    }
  }
}
