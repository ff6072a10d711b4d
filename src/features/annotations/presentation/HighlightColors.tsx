import { Swatches } from '@/components/form/Swatches';
import { t } from '@/src/infrastructure/localization';

import { HIGHLIGHT_COLORS } from '../domain/annotation';

const NAMES = Object.keys(HIGHLIGHT_COLORS) as (keyof typeof HIGHLIGHT_COLORS)[];

export function HighlightColors(choice: { value: string; onChange: (color: string) => void }) {
  const swatches = NAMES.map((name) => ({
    color: HIGHLIGHT_COLORS[name],
    label: t(`annotations.editor.colors.${name}`),
  }));
  return <Swatches label={t('annotations.editor.color')} swatches={swatches} {...choice} />;
}
