import { execFileSync } from 'node:child_process';

const LINT = `
  const eslint = new (require('eslint').ESLint)({ ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted') });
  eslint.lintText(process.argv[1], { filePath: 'src/features/books/data/missing.ts' })
    .then(([{ messages }]) => console.log(JSON.stringify([...new Set(messages.map(({ line }) => line))])));`;

test('the linter rejects an import from a later feature, a read of its state and a dropped error', () => {
  const source = [
    "import '@/src/features/settings/data/appSettingsSlice';",
    "import '@/src/features/cloud/data/cloudSlice';",
    "import '../../library/domain/sort';",
    'export const theme = (state) => state.appSettings.theme;',
    'export const folder = (state) => state.cloud.folder;',
    'export const rules = (getState) => { const { rules } = getState(); return rules; };',
    'Promise.resolve().catch(() => null);',
  ].join('\n');
  expect(JSON.parse(execFileSync(process.execPath, ['-e', LINT, source], { encoding: 'utf8' }))).toEqual([
    2, 3, 5, 6, 7,
  ]);
});
