export const importing = {
  unnamed: 'Untitled',
  recovered: 'Recovered book',
  progress: 'Import progress',
  copying: 'Importing %{current} of %{total}',
  examining: 'Checking %{current} of %{total}',
  examiningNote: 'Your books are in the library and can be opened',
  cancel: 'Cancel import',
  result: {
    imported: '%{count} imported',
    duplicate: { one: '1 duplicate', other: '%{count} duplicates' },
    failed: '%{count} failed',
    cancelled: '%{count} cancelled',
  },
  details: 'Details',
  failures: { one: '1 file failed', other: '%{count} files failed' },
  kept: 'Kept in the library',
  notKept: 'Not added',
  cause: {
    unreadable: 'The file could not be read. Check that it is still there and downloaded, then try again.',
    incomplete: 'Only part of the file arrived. Try again.',
    'not-saved': 'The file was copied, but the library could not be saved. Free some space on this device.',
  },
  pickerFailed: 'The file picker could not be opened. Try again.',
  relink: {
    title: 'This is a different file',
    message:
      '“%{file}” is not the file that “%{title}” had. If its pages differ, bookmarks and highlights may point at the wrong places.',
    confirm: 'Relink anyway',
    taken: 'That file already belongs to “%{title}”',
  },
};
