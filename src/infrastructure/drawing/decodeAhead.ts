import type { PagePicture } from '@/src/engine/protocol/calls';
import type { Size } from '@/src/engine/protocol/values';

/** Gets a picture ready for the view that is about to fit it into `box`. A phone's view needs no help. */
export function decodeAhead(_picture: PagePicture, _box: Size): void {}
