import type { Rect } from '@/src/engine/protocol/values';
import type { Place } from '@/src/features/books/domain/place';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { createCell, type Cell } from '@/src/shared/cell';
import { clamp } from '@/src/shared/numbers';

import { PageMeasures } from '../../data/pages/PageMeasures';
import { samePose, type Pose } from '../../domain/camera';
import { isContinuous, leafWith } from '../../domain/scene';
import { pagesOf } from '../../domain/spreads';
import { Viewpoint, type Arrangement } from '../../domain/Viewpoint';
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
 * Joins the viewpoint, which always knows the place at once, to the motion and to React, which follow it.
 * Taps and keys act on the viewpoint alone, so none is lost however far behind the screen is.
 */
export class ViewerController implements ViewerHandle {
  readonly measures: PageMeasures;
  readonly viewpoint: Viewpoint;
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
    arrangement: Arrangement,
    place: Place,
  ) {
    this.measures = new PageMeasures(file, (pages) => this.onMeasured(pages));
    this.viewpoint = new Viewpoint(arrangement, this.measures, place);
    const { scene, pose } = this.viewpoint;
    this.motion = createMotion(scene, pose);
    this.seen = { position: scene.current.turn, pose };
    this.rested = pose;
    this.toldPlace = this.viewpoint.place;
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

  configure(arrangement: Arrangement): void {
    if (this.viewpoint.configure(arrangement)) this.show(false);
    else this.publish();
  }

  turn = (direction: 1 | -1): void => {
    if (this.viewpoint.turn(direction)) this.show(true);
  };

  step = (direction: 1 | -1): void => {
    if (this.viewpoint.step(direction)) this.show(true);
  };

  goTo = (page: number, spot?: Rect): void => {
    const { scene } = this.viewpoint;
    this.viewpoint.goTo(page, spot);
    if (!leafWith(scene, this.viewpoint.place.page)) this.landing = true;
    this.show(false);
  };

  glideTo(pose: Pose): void {
    this.viewpoint.lookFrom(pose);
    this.show(true);
  }

  onPageReady = (): void => {
    this.landing = false;
    this.publish();
  };

  /** A swipe, which is already moving the page, has decided on a turn. */
  onSwiped = (turn: number, order: number): void => {
    if (order !== this.order) return;
    this.viewpoint.arriveAt(turn);
    this.handCameraOver();
    this.publish();
  };

  onMotion = ({ owner, steeredAt, ...seen }: MotionReport): void => {
    const { viewpoint } = this;
    if (!isContinuous(viewpoint.scene.room) && owner !== viewpoint.scene.current.turn) return;
    if (seen.position === this.seen.position && samePose(seen.pose, this.seen.pose, 0.01)) return;
    this.seen = seen;
    if (steeredAt === this.order && !samePose(seen.pose, viewpoint.pose, 0.01)) {
      this.steering = true;
      const { scene } = viewpoint;
      viewpoint.lookFrom(seen.pose);
      // The end of the book came into the scene only now, and the scroll has run past it.
      if (viewpoint.scene !== scene && !samePose(seen.pose, viewpoint.pose)) this.moveCamera(false);
    }
    this.awaitRest();
    this.publish();
  };

  private onMeasured(pages: number[]): void {
    const { pose } = this.viewpoint;
    this.viewpoint.remeasure(pages, this.steering);
    if (!samePose(pose, this.viewpoint.pose, 0.01)) this.moveCamera(false);
    this.publish();
  }

  /** Sends the screen to where the viewpoint now is, overruling any gesture. */
  private show(animated: boolean): void {
    const { room, current } = this.viewpoint.scene;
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

    // After quick taps the glide starts from the leaf next door, as earlier ones are gone.
    const position = glides ? clamp(this.seen.position, current.turn - 1, current.turn + 1) : current.turn;
    if (position !== this.seen.position) this.motion.position.set(position);
    this.seen = { ...this.seen, position };
    turnTo(this.motion, current.turn, glides);
    this.publish();
    if (animated) this.awaitRest();
  }

  private handCameraOver(): void {
    this.motion.parked.set({ turn: this.state.get().scene.current.turn, pose: this.seen.pose });
    this.motion.owner.set(this.viewpoint.scene.current.turn);
    this.moveCamera(false);
  }

  private moveCamera(animated: boolean): void {
    const { pose } = this.viewpoint;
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
    if (this.seen.position === this.viewpoint.scene.current.turn) this.motion.parked.set(null);
    this.publish();
  }

  private publish(): void {
    const { scene } = this.viewpoint;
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
    const { place, scene } = this.viewpoint;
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
