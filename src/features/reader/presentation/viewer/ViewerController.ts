import type { Place } from '@/src/features/books/domain/place';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { createCell, type Cell } from '@/src/shared/cell';
import { clamp } from '@/src/shared/numbers';

import { PageMeasures } from '../../data/pages/PageMeasures';
import { clampPose, isZoomed, samePose, zoomed, type Pose } from '../../domain/camera';
import type { Point } from '../../domain/geometry';
import { hasPanels } from '../../domain/panels';
import { pagePointAt, pagesInView, type Spot } from '../../domain/poses';
import { isContinuous, leafWith } from '../../domain/scene';
import { pagesOf } from '../../domain/spreads';
import { Viewpoint, type Arrangement, type Footprint } from '../../domain/Viewpoint';
import type { ViewerHandle, ViewerProps } from './contract';
import { boundsOf, createMotion, moveCamera, turnTo, type Motion } from './motion';
import { sameViewState, viewStateOf, type Seen, type ViewState } from './viewState';

type Listeners = Pick<ViewerProps, 'onNavigate' | 'onSight' | 'onByPanel' | 'onPastEnd'>;

export interface MotionReport extends Seen {
  owner: number;
  steeredAt: number;
}

const REST_AFTER_MS = 120;
const DOUBLE_TAP_ZOOM = 2.5;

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
  private toldSight = '';
  private toldByPanel: boolean;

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
    this.toldByPanel = this.viewpoint.byPanel;
    this.state = createCell(this.viewState);
  }

  get place(): Place {
    return this.viewpoint.place;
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
    const moved = this.viewpoint.configure(arrangement);
    this.toldByPanel = this.viewpoint.byPanel;
    if (moved) this.show(false);
    else this.publish();
  }

  goOn = (direction: 1 | -1): void => {
    if (this.viewpoint.goOn(direction)) this.show(true);
    else if (direction === 1) this.onPastEnd();
  };

  onPastEnd = (): void => this.listeners?.onPastEnd();

  /** Takes back the steps since a footprint. */
  returnTo(footprint: Footprint): void {
    this.viewpoint.standOn(footprint);
    this.show(false);
  }

  goTo = (place: Place, spot?: Spot): void => {
    const { scene } = this.viewpoint;
    this.viewpoint.goTo(place, spot);
    if (!scene.leaves.some(({ spread }) => pagesOf(spread).includes(this.place.page))) this.landing = true;
    this.show(false);
  };

  /** Fits the panel or column at a point of the window, or zooms where the page has none. Either way, a second leaves it. */
  async toggleZoom(at: Point): Promise<void> {
    const { viewpoint, measures, order } = this;
    const { scene, pose } = viewpoint;
    if (viewpoint.byPanel || isZoomed(pose)) {
      viewpoint.byPanel = false;
      viewpoint.lookFrom(zoomed(pose, 1, at, scene.limits));
      return this.show(true);
    }
    const { direction } = scene.room.settings;
    const page = pagePointAt(scene, pose, at)?.page ?? scene.current.spread.first;
    const { spread } = leafWith(scene, page) ?? scene.current;
    await Promise.all(
      pagesOf(spread).map((each) => measures.findRegions(each, direction, { priority: 'screen' })),
    );
    if (order !== this.order) return;
    const fullWidth = scene.current.strip ? scene.room.viewport.width / scene.current.box.width : 0;
    if (hasPanels(measures.regionsOf(page, direction) ?? [])) viewpoint.enterPanelAt(at);
    else
      viewpoint.lookFrom(
        zoomed(viewpoint.pose, Math.max(DOUBLE_TAP_ZOOM, fullWidth), at, viewpoint.scene.limits),
      );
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
      if (this.motion.coasting.get() && !viewpoint.byPanel && isContinuous(scene.room))
        viewpoint.lookFrom(clampPose(viewpoint.pose, viewpoint.scene.limits));
      if (!samePose(seen.pose, viewpoint.pose)) this.moveCamera(false);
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

  private get viewState(): ViewState {
    const { scene, byPanel, panel } = this.viewpoint;
    const lit = panel && !panel.text ? panel.ink : null;
    return viewStateOf(scene, this.seen, {
      rested: this.rested,
      moving: this.restTimer !== null,
      landing: this.landing,
      byPanel,
      lit,
    });
  }

  private publish(): void {
    const { scene } = this.viewpoint;
    const before = this.state.get();
    if (scene !== before.scene) this.motion.bounds.set(boundsOf(scene));
    const state = this.viewState;
    if (!sameViewState(state, before)) this.state.set(state);
    this.tell();
  }

  private tell(): void {
    if (!this.listeners) return;
    const { place, scene, pose, atEnd, byPanel } = this.viewpoint;
    // Within a page, a scroll is reported once it stops.
    if (
      place.page !== this.toldPlace.page ||
      (!this.steering && JSON.stringify(place) !== JSON.stringify(this.toldPlace))
    ) {
      this.toldPlace = place;
      this.listeners.onNavigate(place);
    }
    const pages = pagesInView(scene, pose);
    const sight = { pages, page: pages.includes(place.page) ? place.page : (pages[0] ?? 1), atEnd };
    if (JSON.stringify(sight) !== this.toldSight) {
      this.toldSight = JSON.stringify(sight);
      this.listeners.onSight(sight);
    }
    if (byPanel !== this.toldByPanel) {
      this.toldByPanel = byPanel;
      this.listeners.onByPanel(byPanel);
    }
  }
}
