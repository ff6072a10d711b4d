import type { Region } from '@/src/engine/protocol/values';
import { clamp } from '@/src/shared/numbers';

import { START_POSE, type Pose } from './camera';
import { uncropped, type Frame, type PageFacts } from './fitting';
import { centreOf, distanceTo, grown, overlap, partOf, type Box, type Point } from './geometry';
import { pageFrames, type Scene } from './scene';
import { poseEntering, type Area } from './steps';

/** A page's region, laid out. Its `box` has room around its ink. */
export interface Panel extends Area {
  page: number;
  ink: Box;
  text: boolean;
  scale: number;
}

/** In points on screen. */
const AIR = 8;
/** A page is never drawn wider than this many windows, however small its panel. */
const WIDEST_PAGE = 3.5;

/** A column fills the window's width, and a picture shows whole unless that would make it smaller than its page. */
function scaleFor(
  { width, height }: Box,
  text: boolean,
  frame: Frame,
  { room: { viewport, unsafe }, limits }: Scene,
): number {
  const acrossScale = (viewport.width - 2 * AIR) / width;
  const wholeScale = (viewport.height - unsafe.top - unsafe.bottom - 2 * AIR) / height;
  const fitting = text ? acrossScale : Math.min(acrossScale, wholeScale);
  return Math.max(
    1,
    Math.min(
      fitting,
      (WIDEST_PAGE * Math.min(viewport.width, viewport.height)) / frame.box.width,
      limits.maxScale,
    ),
  );
}

/** The current leaf's panels in reading order, or null while they are being found. */
export function panelsOf(scene: Scene, facts: PageFacts): Panel[] | null {
  const { current, room } = scene;
  const panels: Panel[] = [];
  for (const frame of pageFrames(current)) {
    const regions = facts.regionsOf(frame.page, room.settings.direction);
    if (!regions || !current.measured) return null;
    const parts = regions.flatMap((region) => {
      const ink = overlap(partOf(uncropped(frame), region), frame.box);
      return ink ? { ink, text: region.text } : [];
    });
    for (const { ink, text } of parts.length > 0 ? parts : [{ ink: frame.box, text: false }]) {
      const scale = scaleFor(ink, text, frame, scene);
      const roomy = grown(
        ink,
        clamp((room.viewport.width / scale - ink.width) / 2, 0, AIR / scale),
        AIR / scale,
      );
      const box = {
        ...roomy,
        y: roomy.y - room.unsafe.top / scale,
        height: roomy.height + (room.unsafe.top + room.unsafe.bottom) / scale,
      };
      const justFits =
        ink.height * scale <= room.viewport.height + 1 && box.height * scale > room.viewport.height + 1;
      panels.push({
        turn: current.turn,
        index: panels.length,
        page: frame.page,
        ink,
        text,
        scale,
        box: justFits ? ink : box,
      });
    }
  }
  return panels;
}

/** Where boxes overlap, as those of slanted panels do, the one whose middle is nearest. */
export function panelNearest(panels: readonly Panel[], point: Point): Panel {
  const remoteness = ({ ink }: Panel) =>
    distanceTo(ink, point) + distanceTo({ ...centreOf(ink), width: 0, height: 0 }, point) / 1e6;
  return panels.reduce((best, panel) => (remoteness(panel) < remoteness(best) ? panel : best));
}

export const poseOnPanel = (scene: Scene, { box, scale }: Panel, direction: 1 | -1) =>
  poseEntering(scene, { ...START_POSE, scale }, box, direction);

/** The screenful of a panel that has a point nearest to its middle. */
export function poseAround(scene: Scene, panel: Panel, { y }: Point): Pose {
  const [start, end] = [poseOnPanel(scene, panel, 1), poseOnPanel(scene, panel, -1)];
  return { ...start, y: clamp(scene.room.viewport.height / 2 - y * panel.scale, end.y, start.y) };
}

const LEAST_COVER = 0.35;

/** False for a cover or a single picture, where a double tap is meant to look closer. */
export function hasPanels(regions: readonly Region[]): boolean {
  return (
    regions.some(({ text }) => text) ||
    (regions.length > 1 && regions.reduce((sum, { w, h }) => sum + w * h, 0) > LEAST_COVER)
  );
}
