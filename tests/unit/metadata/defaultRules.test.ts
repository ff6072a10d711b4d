import { DEFAULT_RULES, matchRules, sampleOf } from '@/src/features/metadata/domain/rules';
import { automaticMetadata } from '@/src/features/metadata/domain/sources';

import names from '../../fixtures/fileNames.json';

test.each(names)('$name', ({ name, folder, expect: expected }) => {
  // macOS writes names decomposed.
  for (const fileName of [name, name.normalize('NFD')])
    expect(automaticMetadata({ fileName, folder }, DEFAULT_RULES)).toEqual(expected);
});

test.each(DEFAULT_RULES)('$pattern is the rule that reads its own sample', (rule) => {
  expect(matchRules({ fileName: sampleOf(rule) }, DEFAULT_RULES).rule).toBe(rule);
});
