/** Where the camera comes down on a leaf that was just entered, measured or laid out anew. */

import type { Place } from '@/src/features/books/domain/place';

import { clampPose, type Pose } from './camera';
import { centreOf } from './geometry';
import { panelNearest, poseAround, poseOnPanel, type Panel } from './panels';
import { boxOnPage, poseShowing, restoredPose, type Spot } from './poses';
import type { Scene } from './scene';
import { areaInView, areasOf, poseEntering } from './steps';

interface Landing {
  pose: Pose;
  /** Of the area or panel that it shows. */
  index: number;
}

export function land(scene: Scene, place: Place, aim: Spot | 'end' | null, from: Pose): Landing {
  const last = areasOf(scene.current, scene, from).at(-1);
  if (aim === 'end' && last)
    return { index: last.index, pose: clampPose(poseEntering(scene, from, last.box, -1), scene.limits) };
  const restored = restoredPose(scene, place, from);
  const pose = aim && aim !== 'end' ? poseShowing(scene, restored, place.page, aim) : restored;
  return { pose, index: aim || place.focus || place.offset > 0 ? areaInView(scene, pose) : 0 };
}

export function landOnPanel(
  scene: Scene,
  panels: readonly Panel[],
  { page, focus }: Place,
  aim: Spot | 'end' | null,
): Landing {
  const target =
    aim === 'end'
      ? undefined
      : aim
        ? boxOnPage(scene, page, aim.rect)
        : focus && boxOnPage(scene, focus.page, focus);
  const panel = target ? panelNearest(panels, centreOf(target)) : (panels.at(aim ? -1 : 0) as Panel);
  return {
    index: panel.index,
    pose: target ? poseAround(scene, panel, centreOf(target)) : poseOnPanel(scene, panel, aim ? -1 : 1),
  };
}
