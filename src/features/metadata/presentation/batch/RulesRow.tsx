import { SwitchRow } from '@/components/ui/Row';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';

import { matchRules, type ExtractionRule } from '../../domain/rules';

interface RulesRowProps {
  books: readonly Book[];
  rules: readonly ExtractionRule[];
  value: boolean;
  onChange: (value: boolean) => void;
}

export function RulesRow({ books, rules, value, onChange }: RulesRowProps) {
  const note = value
    ? t('metadata.batch.rulesMatched', {
        matched: books.filter((book) => matchRules(book, rules)).length,
        total: books.length,
      })
    : t('metadata.batch.rulesNote');
  return <SwitchRow icon="magic" title={t('metadata.detail.applyRules')} {...{ note, value, onChange }} />;
}
