import type { Rect } from '@/src/engine/protocol/values';
import type { Place } from '@/src/features/books/domain/place';
import { clamp } from '@/src/shared/numbers';

import { clampPose, isZoomed, START_POSE, type Pose } from './camera';
import type { PageFacts, Room } from './fitting';
import {
  fitsOnScreen,
  leafBeingRead,
  offsetIn,
  poseAtOffset,
  poseShowing,
  restoredPose,
  steppedPose,
  zoomFocusOf,
  type ZoomFocus,
} from './poses';
import { isContinuous, layOut, leafAt, leafWith, type Cursor, type Scene } from './scene';
import { spreadAt, spreadEntered, type Entry, type Pairing } from './spreads';

export interface Arrangement extends Room {
  pageCount: number;
  paired: boolean;
}

export interface Measures extends PageFacts {
  loners: readonly number[];
  /** False while sizes that are already known are still being fetched. */
  recalled: boolean;
}

const pairingKey = ({ pageCount, paired, settings }: Arrangement) =>
  [pageCount, paired, paired && settings.spreadAdjuster].join();

function geometryKey(arrangement: Arrangement): string {
  const { width, height } = arrangement.viewport;
  const { axis, style, direction, sizing, trim } = arrangement.settings;
  return [
    pairingKey(arrangement),
    width,
    height,
    arrangement.pixelRatio,
    axis,
    style,
    direction,
    sizing,
    trim,
  ].join();
}

/** Where the reader is in an open book. Only navigation changes `place`; a new arrangement is derived from it. */
export class Viewpoint {
  place: Place;
  scene: Scene;
  /** Where the camera is, or is heading. */
  pose = START_POSE;

  private focus: ZoomFocus | null = null;
  private spot: Rect | null = null;
  /** How the current spread was entered, until it is measured and so is never paired again. */
  private entry: Entry | null;

  constructor(
    private arrangement: Arrangement,
    private readonly measures: Measures,
    { page, offset }: Place,
  ) {
    this.place = { page: clamp(page, 1, arrangement.pageCount), offset };
    this.entry = { page: this.place.page, direction: 0 };
    this.scene = this.sceneAround({ turn: 0, spread: spreadAt(this.place.page, this.pairing), start: 0 });
    this.restorePose(START_POSE);
  }

  /** Returns true if the pages have moved. */
  configure(arrangement: Arrangement): boolean {
    const before = this.arrangement;
    if (arrangement === before) return false;
    this.arrangement = arrangement;
    if (pairingKey(arrangement) !== pairingKey(before)) this.entry = { page: this.place.page, direction: 0 };
    if (arrangement.settings.sizing !== before.settings.sizing) this.focus = null;
    this.layOutAgain();
    const moved = geometryKey(arrangement) !== geometryKey(before);
    if (moved) this.restorePose(START_POSE);
    return moved;
  }

  /** Takes in new sizes or margins. A camera that the reader is moving is left alone. */
  remeasure(pages: readonly number[], steering: boolean): void {
    const last = this.scene.leaves.at(-1)?.spread.last ?? 0;
    if (this.entry === null && pages.every((page) => page > last + 1)) return;
    this.layOutAgain();
    const { first, last: end } = this.scene.current.spread;
    if (this.place.page < first || this.place.page > end) this.place = { page: first, offset: 0 };
    if (!steering) this.restorePose(this.pose);
  }

  /** Returns false at the end of the book. */
  turn(direction: 1 | -1): boolean {
    return (this.scene.current.strip && this.scroll(direction)) || this.turnOrScroll(direction);
  }

  step(direction: 1 | -1): boolean {
    return (!fitsOnScreen(this.scene, this.pose) && this.scroll(direction)) || this.turnOrScroll(direction);
  }

  /** Goes to the start of a leaf of the scene. Returns false if there is none at that turn. */
  arriveAt(turn: number): boolean {
    const leaf = leafAt(this.scene, turn);
    if (!leaf) return false;
    const keepsZoom = isContinuous(this.arrangement) && isZoomed(this.pose);
    this.enter(leaf);
    this.place = { page: leaf.spread.first, offset: 0 };
    this.pose = poseAtOffset(this.scene, 0, keepsZoom ? this.pose : START_POSE);
    this.focus = zoomFocusOf(this.scene, this.pose);
    return true;
  }

  goTo(wantedPage: number, spot?: Rect): void {
    const page = clamp(wantedPage, 1, this.arrangement.pageCount);
    const near = leafWith(this.scene, page);
    this.enter(
      near ?? { turn: this.scene.current.turn, spread: spreadAt(page, this.pairing), start: 0 },
      page,
    );
    this.place = { page, offset: 0 };
    this.focus = null;
    this.spot = spot ?? null;
    this.restorePose(START_POSE);
  }

  /** The reader has panned, zoomed or scrolled. */
  lookFrom(pose: Pose): void {
    if (isContinuous(this.arrangement)) this.catchUpWith(pose);
    const { scene } = this;
    this.pose = clampPose(pose, scene.limits);
    this.focus = zoomFocusOf(scene, this.pose);
    this.spot = null;
    const { first, last } = scene.current.spread;
    const page = [this.focus?.page, this.place.page].find((each) => each === first || each === last) ?? first;
    this.place = { page, offset: offsetIn(scene, scene.current, this.pose) };
  }

  private get pairing(): Pairing {
    const { pageCount, paired, settings } = this.arrangement;
    return { pageCount, paired, adjuster: settings.spreadAdjuster, loners: this.measures.loners };
  }

  private turnOrScroll(direction: 1 | -1): boolean {
    if (this.arriveAt(this.scene.current.turn + direction)) return true;
    return isContinuous(this.arrangement) && this.scroll(direction);
  }

  private scroll(direction: 1 | -1): boolean {
    const pose = steppedPose(this.scene, this.pose, direction);
    if (pose) this.lookFrom(pose);
    return pose !== null;
  }

  /** A fast scroll can pass every leaf of the scene, so this walks on until one is under the camera. */
  private catchUpWith(pose: Pose): void {
    let heading = 0;
    for (;;) {
      const leaf = leafBeingRead(this.scene, pose);
      const direction = Math.sign(leaf.turn - this.scene.current.turn);
      if (direction === 0 || direction === -heading) return;
      heading = direction;
      this.enter(leaf);
    }
  }

  private enter(cursor: Cursor, jumpedTo?: number): void {
    const { first, last } = cursor.spread;
    if (jumpedTo) this.entry = { page: jumpedTo, direction: 0 };
    else if (cursor.turn < this.scene.current.turn) this.entry = { page: last, direction: -1 };
    else this.entry = { page: first, direction: 1 };
    this.spot = null;
    this.scene = this.sceneAround(cursor);
  }

  private layOutAgain(): void {
    const { current } = this.scene;
    const spread = this.entry ? spreadEntered(this.entry, this.pairing) : current.spread;
    this.scene = this.sceneAround({ ...current, spread });
  }

  private sceneAround(cursor: Cursor): Scene {
    const scene = layOut(cursor, this.pairing, this.measures, this.arrangement);
    if (scene.current.measured && (this.measures.recalled || !this.arrangement.paired)) this.entry = null;
    return scene;
  }

  private restorePose(from: Pose): void {
    const pose = restoredPose(this.scene, this.place.offset, this.focus, from);
    this.pose = this.spot ? poseShowing(this.scene, pose, this.place.page, this.spot) : pose;
  }
}
