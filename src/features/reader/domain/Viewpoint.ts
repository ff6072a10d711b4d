import type { Place } from '@/src/features/books/domain/place';
import { clamp } from '@/src/shared/numbers';

import {
  clampPose,
  isZoomed,
  panned,
  pointUnder,
  samePose,
  START_POSE,
  visibleBox,
  type Pose,
} from './camera';
import type { PageFacts, Room } from './fitting';
import { centreOf, contains, overlap, type Point } from './geometry';
import { land, landOnPanel } from './landing';
import { panelNearest, panelsOf, poseAround, poseOnPanel, type Panel } from './panels';
import { focusOf, leafBeingRead, NEAR_THE_END, offsetIn, restoredPose, type Spot } from './poses';
import { isContinuous, layOut, leafAt, leafWith, type Cursor, type Leaf, type Scene } from './scene';
import { spreadEntered, type Entry, type Pairing } from './spreads';
import { areaInView, areasOf, nextStop, poseWithin, scrollsStraight, type Stop } from './steps';

export interface Arrangement extends Room {
  pageCount: number;
  paired: boolean;
  /** Wide pages are read as two halves. */
  split: boolean;
}

export interface Measures extends PageFacts {
  loners: readonly number[];
  /** False while the sizes that decide the first pairs are still being fetched. */
  recalled: boolean;
}

/** Enough to stand in the same place again, while the arrangement lasts. */
export interface Footprint {
  leaf: Leaf;
  area: number;
  pose: Pose;
  place: Place;
}

const pairingKey = ({ pageCount, paired, split, settings }: Arrangement) =>
  [pageCount, paired, split, paired && settings.spreadAdjuster].join();

function geometryKey(arrangement: Arrangement): string {
  const { viewport, pixelRatio, unsafe, settings } = arrangement;
  const { axis, style, direction, sizing, trim } = settings;
  return JSON.stringify([
    pairingKey(arrangement),
    viewport,
    pixelRatio,
    unsafe,
    axis,
    style,
    direction,
    sizing,
    trim,
  ]);
}

/** Where the reader is in an open book. Only navigation changes `place`; a new arrangement is derived from it. */
export class Viewpoint {
  place: Place;
  scene: Scene;
  /** Where the camera is, or is heading. */
  pose = START_POSE;
  byPanel: boolean;

  /** Which of the current leaf's areas or panels is being read. */
  private area = 0;
  /** What to show once the leaf is measured, in place of `place`. */
  private aim: Spot | 'end' | null = null;
  /** How the current spread was entered, until it is measured and so is never paired again. */
  private entry: Entry | null;
  /** The steps just taken, for going back over. */
  private trail: Footprint[] = [];

  constructor(
    private arrangement: Arrangement,
    private readonly measures: Measures,
    place: Place,
  ) {
    this.place = { ...place, page: clamp(place.page, 1, arrangement.pageCount) };
    this.byPanel = arrangement.settings.byPanel;
    this.entry = this.entryAt(this.place.page, place.focus);
    this.scene = this.sceneAround({ turn: 0, spread: spreadEntered(this.entry, this.pairing), start: 0 });
    this.restorePose(START_POSE);
  }

  /** The panel being read, if the book is read that way. */
  get panel(): Panel | undefined {
    return this.byPanel ? panelsOf(this.scene, this.measures)?.[this.area] : undefined;
  }

  /** Whether the end of the last page is in view. */
  get atEnd(): boolean {
    const { scene, pose } = this;
    if (scene.current.turn !== scene.lastTurn || !scene.current.measured) return false;
    if (this.byPanel) return this.panel !== undefined && !this.nextPanelStop(1);
    const stop = nextStop(scene, pose, this.area, 1);
    return !stop || samePose(stop.pose, pose, NEAR_THE_END * scene.room.viewport.height);
  }

  get footprint(): Footprint {
    return { leaf: this.scene.current, area: this.area, pose: this.pose, place: this.place };
  }

  /** Returns true if the pages have moved. */
  configure(arrangement: Arrangement): boolean {
    const before = this.arrangement;
    if (arrangement === before) return false;
    this.arrangement = arrangement;
    const { sizing, byPanel } = arrangement.settings;
    const switched = byPanel !== before.settings.byPanel && byPanel !== this.byPanel;
    if (switched) this.byPanel = byPanel;
    const { page, focus } = this.place;
    if (focus && (switched || sizing !== before.settings.sizing))
      this.place = { ...this.place, focus: { ...focus, scale: 1 } };
    if (pairingKey(arrangement) !== pairingKey(before)) this.entry = this.entryAt(page, focus);
    this.layOutAgain();
    if (!switched && geometryKey(arrangement) === geometryKey(before)) return false;
    this.trail = [];
    if (this.aim === 'end') this.aim = null;
    this.restorePose(START_POSE);
    return true;
  }

  /** Takes in new sizes, margins or regions. A camera that the reader is moving is left alone. */
  remeasure(pages: readonly number[], steering: boolean): void {
    const { scene, pose, isBlind } = this;
    const last = scene.leaves.at(-1)?.spread.last ?? 0;
    if (this.entry === null && pages.every((page) => page > last + 1)) return;
    this.layOutAgain();
    const { spread, frames } = this.scene.current;
    if (this.place.page < spread.first || this.place.page > spread.last)
      this.place = { page: spread.first, offset: 0 };

    const awaitedPanels = this.byPanel && pages.some((page) => page >= spread.first && page <= spread.last);
    const stayed = JSON.stringify(frames) === JSON.stringify(scene.current.frames) && scene.current.measured;
    if (stayed && !awaitedPanels) {
      if (!steering && !this.byPanel && !this.aim) this.pose = clampPose(pose, this.scene.limits);
      return;
    }
    if (steering && !isBlind) return;
    const dragged = isBlind ? pose.y - restoredPose(scene, this.place, pose).y : 0;
    this.restorePose(pose);
    if (dragged !== 0) this.lookFrom(panned(this.pose, 0, dragged, this.scene.limits));
    else if (this.aim === 'end') this.notePlace();
  }

  /** Shows what is still unread, and only then turns. Returns false at either end of the book. */
  goOn(direction: 1 | -1): boolean {
    const { trail, footprint } = this;
    const retraced = direction === -1 && trail.pop();
    if (retraced) this.standOn(retraced);
    else if (!this.step(direction)) return false;
    else if (direction === 1 && footprint.leaf.measured && this.place !== footprint.place)
      trail.push(footprint);
    this.trail = retraced || footprint.leaf.measured ? trail : [];
    return true;
  }

  standOn({ leaf, area, pose, place }: Footprint): void {
    if (leaf.turn !== this.scene.current.turn) this.enter(leaf);
    Object.assign(this, { area, pose, place, aim: null, trail: [] });
  }

  /** Goes to the start of a leaf of the scene, or to its end. Returns false if there is none at that turn. */
  arriveAt(turn: number, aim: 'end' | null = null): boolean {
    const leaf = leafAt(this.scene, turn);
    if (!leaf) return false;
    this.enter(leaf);
    this.place = { page: leaf.spread.first, offset: 0 };
    this.aim = aim;
    this.restorePose(START_POSE);
    this.notePlace();
    return true;
  }

  goTo(place: Place, spot?: Spot): void {
    const page = clamp(place.page, 1, this.arrangement.pageCount);
    const entry = this.entryAt(page, spot?.rect ?? place.focus);
    const far = { turn: this.scene.current.turn, spread: spreadEntered(entry, this.pairing), start: 0 };
    this.enter(leafWith(this.scene, page, entry.half) ?? far, entry);
    this.place = { ...place, page };
    this.aim = spot ?? null;
    this.restorePose(START_POSE);
  }

  /** The reader has panned, zoomed or scrolled. */
  lookFrom(pose: Pose): void {
    this.byPanel &&= Math.abs(pose.scale - this.pose.scale) < 0.001;
    this.pose = pose;
    this.aim = null;
    this.trail = [];
    if (this.isBlind) return;
    const { scene, panel } = this;
    const keepsPanel = panel && overlap(panel.ink, visibleBox(pose, scene.room.viewport));
    if (isContinuous(this.arrangement) && !keepsPanel) this.catchUpWith(pose);
    if (this.scene !== scene && !this.byPanel) this.pose = clampPose(pose, this.scene.limits);
    const panels = this.byPanel && panelsOf(this.scene, this.measures);
    if (!keepsPanel)
      this.area = panels
        ? panelNearest(panels, centreOf(visibleBox(pose, scene.room.viewport))).index
        : areaInView(this.scene, pose);
    this.notePlace();
  }

  /** Starts reading by panel, with the one under a point of the window. */
  enterPanelAt(screen: Point): void {
    const point = pointUnder(this.pose, screen);
    const leaf = isContinuous(this.arrangement) && this.scene.leaves.find(({ box }) => contains(box, point));
    if (leaf) this.enter(leaf);
    const panels = panelsOf(this.scene, this.measures);
    if (!panels) return;
    const area = panelNearest(panels, point);
    this.byPanel = true;
    this.trail = [];
    this.stopAt({ area, pose: poseAround(this.scene, area, point) });
  }

  private get pairing(): Pairing {
    const { pageCount, paired, split, settings } = this.arrangement;
    const isHalved = (page: number) => {
      const size = split && this.measures.sizeOf(page);
      return size ? size.width > size.height : false;
    };
    return { pageCount, paired, adjuster: settings.spreadAdjuster, loners: this.measures.loners, isHalved };
  }

  /** Part-way into a page of unknown length, a move says nothing about the place. */
  private get isBlind(): boolean {
    return !this.scene.current.measured && this.entry?.direction === 0 && this.place.offset > 0;
  }

  private entryAt(page: number, point?: Point | null): Entry {
    const inSecondHalf = point && point.x > 0.5 === (this.arrangement.settings.direction === 'ltr');
    return { page, direction: 0, half: inSecondHalf ? 1 : 0 };
  }

  private step(direction: 1 | -1): boolean {
    const { scene } = this;
    // What is left of the page is not known yet, and must not be passed over.
    if (this.byPanel ? !this.panel : !scene.current.measured && (this.isBlind || scene.room.strips))
      return true;
    const stop = this.byPanel
      ? this.nextPanelStop(direction)
      : nextStop(scene, this.pose, this.area, direction);
    if (!stop)
      return (
        (this.byPanel || !isContinuous(scene.room)) &&
        this.arriveAt(scene.current.turn + direction, direction === 1 ? null : 'end')
      );
    if (!this.byPanel && scrollsStraight(scene, this.pose)) this.lookFrom(stop.pose);
    else this.stopAt(stop);
    return true;
  }

  private nextPanelStop(direction: 1 | -1): Stop | null {
    const panels = panelsOf(this.scene, this.measures);
    const [area, next] = [panels?.[this.area], panels?.[this.area + direction]];
    const pose = area && poseWithin(this.scene, this.pose, area.box, direction);
    if (pose) return { area, pose };
    return next ? { area: next, pose: poseOnPanel(this.scene, next, direction) } : null;
  }

  private stopAt({ area, pose }: Stop): void {
    const leaf = leafAt(this.scene, area.turn);
    if (leaf && leaf !== this.scene.current) this.enter(leaf);
    this.area = area.index;
    this.pose = pose;
    this.aim = null;
    this.notePlace();
  }

  private notePlace(): void {
    const { scene, pose, panel } = this;
    const { first, last, half } = scene.current.spread;
    const focusPage = panel?.page ?? (half === undefined ? undefined : first);
    const focus = focusPage || isZoomed(pose) ? focusOf(scene, pose, focusPage) : null;
    const byPage = !panel && areasOf(scene.current, scene, pose).length > 1;
    const page = byPage
      ? first + this.area
      : ([focus?.page, this.place.page].find((each) => each === first || each === last) ?? first);
    this.place = { page, offset: offsetIn(scene, scene.current, pose), ...(focus && { focus }) };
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

  private enter(cursor: Cursor, jump?: Entry): void {
    const { first, last, half } = cursor.spread;
    const back = cursor.turn < this.scene.current.turn;
    this.entry = jump ?? (back ? { page: last, direction: -1, half } : { page: first, direction: 1, half });
    this.aim = null;
    this.trail = [];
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
    const panels = this.byPanel ? panelsOf(this.scene, this.measures) : null;
    const { index, pose } = panels
      ? landOnPanel(this.scene, panels, this.place, this.aim)
      : land(this.scene, this.place, this.aim, from);
    this.area = index;
    this.pose = pose;
  }
}
