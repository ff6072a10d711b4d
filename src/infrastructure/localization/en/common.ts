export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  replace: 'Replace',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  mixed: '(mixed)',
  page: 'Page %{page}',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you changed here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  cantOpen: "Can't open this file",
  crash: {
    title: 'This screen stopped working',
    message: 'Your library and your place are safe. The error is in the log, which Settings can share.',
    back: 'Back to the library',
  },
};

export const tabs = {
  Library: 'Library',
  History: 'History',
  Notes: 'Notes',
  Settings: 'Settings',
  import: 'Import',
  dropToImport: 'Drop to import',
  dropOnButton: 'Drop on the + button to import',
};

/** Why a book or a page could not be read, by the engine's error code. */
export const cause = {
  empty: 'The file is empty.',
  'unknown-format': 'It is not a PDF, ZIP or RAR file.',
  corrupt: 'The file is damaged or incomplete. Try getting a fresh copy.',
  password: 'It is protected by a password. Save a copy without one and import that.',
  'no-images': 'The archive holds no supported images.',
  'holds-books': 'It is an archive of other books. Import it to add each of them.',
  'inner-book-too-large':
    'A compressed book in an archive may have 256 MB. Unpack the archive, and import the book.',
  'multi-volume': 'It is one part of a split archive. Repack the parts as a single file.',
  'unsupported-compression':
    'It uses a compression method that this app does not have. Repack it as a plain ZIP.',
  'pdf-too-large': 'The PDF is over the limit of 4 GB.',
  'archive-too-large': 'The archive is over the limit of 16 GB.',
  'too-many-pages': 'It is over the limit of 20,000 pages.',
  'page-too-large': 'The page is over the limit of 256 MB unpacked.',
  'page-too-many-pixels': 'The page is over the limit of 150 megapixels.',
  'bad-page': 'The picture is damaged or of an unknown kind.',
  'file-gone': 'The file is no longer on this device.',
  'disk-full': 'This device is out of storage. Free some space and try again.',
  'engine-stopped': 'The page engine stopped unexpectedly.',
  'storage-failed': 'This device’s storage did not answer. Try again.',
  unexpected: 'The app met an error of its own. It is in the log, which Settings can share.',
  cancelled: 'It was cancelled.',
};
