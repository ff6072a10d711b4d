import { isStrip, type EmbeddedMetadata, type Size } from '@/src/engine/protocol/values';
import { readsRightToLeft } from '@/src/features/metadata/domain/sources';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';

/** Two pages side by side. Anything wider is a screen's shape, as these exact sizes of slides are. */
const DOUBLE_PAGE_RATIO = { min: 1.15, max: 1.58 };
const SLIDE_SIZES = ['720 540', '960 720', '1024 768'];

const isDoublePage = ({ width, height }: Size) =>
  width / height > DOUBLE_PAGE_RATIO.min &&
  width / height < DOUBLE_PAGE_RATIO.max &&
  !SLIDE_SIZES.includes(`${width} ${height}`);

/** The reader settings that a file asks for, or that its pages call for. */
export function declaredSettings(embedded: EmbeddedMetadata): Partial<ReaderSettings> {
  const { sampleSizes = [] } = embedded;
  const mostly = (isKind: (size: Size) => boolean) =>
    sampleSizes.filter(isKind).length > sampleSizes.length / 2;
  return {
    ...(readsRightToLeft(embedded) && { direction: 'rtl' }),
    ...(mostly(isDoublePage) && { splitWide: true }),
    ...(mostly(isStrip) && { axis: 'vertical', style: 'continuous', sizing: 'showAll' }),
  };
}
