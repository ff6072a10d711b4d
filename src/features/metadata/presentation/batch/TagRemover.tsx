import { useState } from 'react';

import { Field } from '@/components/form/Field';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { Book } from '@/src/features/books/domain/book';
import { countFacet } from '@/src/features/books/domain/filters';
import { t } from '@/src/infrastructure/localization';

const FIRST_SHOWN = 12;

interface TagRemoverProps {
  books: readonly Book[];
  removed: string[];
  onChange: (removed: string[]) => void;
}

/** The tags that the books carry, each with the number that do. */
export function TagRemover({ books, removed, onChange }: TagRemoverProps) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const tags = countFacet(books, [], 'tags');
  if (tags.length === 0) return null;

  return (
    <Field label={t('metadata.batch.removeTags')} hint={t('metadata.batch.removeHint')}>
      <ChipRow>
        {tags.slice(0, shown).map(({ value: tag, count }) => {
          const going = removed.includes(tag);
          return (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              count={count}
              selected={going}
              icon={going ? 'delete' : undefined}
              aria-label={t('metadata.tags.remove', { tag })}
              onPress={() => onChange(going ? removed.filter((other) => other !== tag) : [...removed, tag])}
            />
          );
        })}
        {tags.length > shown && (
          <Chip label={t('metadata.batch.moreTags')} icon="chevronDown" onPress={() => setShown(shown * 4)} />
        )}
      </ChipRow>
    </Field>
  );
}
