export const storage = {
  slow: {
    title: 'Opening your library',
    message: 'This is taking longer than usual. It is safe to close the app and open it again.',
  },
  elsewhere: {
    title: 'Your library is open in another tab',
    message: 'Carry on there, or close that tab and the library will open here.',
  },
  newer: {
    title: 'Update the app to open your library',
    message: 'A newer version saved it. Nothing has been changed.',
  },
  unread: {
    title: "Can't read your library",
    message: 'Nothing has been changed. Check that this device has some free space, then try again.',
    restart: 'Close the app and open it again.',
  },
  unsaved: {
    title: 'Your latest changes are not saved yet',
    'disk-full': 'This device is out of storage. Keep the app open and free some space; saving will resume.',
    other: 'The device refused to store them. Keep the app open while it tries again.',
  },
  title: 'Your data',
  backup: {
    export: 'Back up',
    exportNote: 'One file with details, places, notes and settings, but no book files',
    restore: 'Restore',
    restoreNote: 'Adds a backup to this library, and removes nothing',
    fileName: 'Reader %{date}.backup',
    writing: 'Backing up',
    checking: 'Checking the backup',
    restoring: 'Restoring',
    question: 'Restore this backup?',
    holds:
      'It holds %{books}, %{bookmarks}, %{highlights} and %{covers}, with places and settings. Nothing here is removed. A book without its file is Missing until you import it.',
    bookmarks: { one: '1 bookmark', other: '%{count} bookmarks' },
    highlights: { one: '1 highlight', other: '%{count} highlights' },
    covers: { one: '1 cover', other: '%{count} covers' },
    restored: 'Backup restored',
    restoredWith: { one: 'Backup restored: 1 book added', other: 'Backup restored: %{count} books added' },
    problem: {
      foreign: 'That file is not a backup from this app. Nothing was changed.',
      damaged: 'The backup is damaged or incomplete. Nothing was changed.',
      newer: 'A newer version of the app made this backup. Update the app to restore it.',
      'disk-full': 'This device is out of storage. Free some space, then restore again.',
      other: 'The backup could not be restored in full. Try again.',
    },
  },
  log: {
    share: 'Share error log',
    note: 'The latest errors, without the text of books or notes',
    empty: 'The error log is empty',
    fileName: 'Reader errors.txt',
  },
  restored: {
    title: 'Your library was restored',
    message:
      'Some saved data was lost or damaged, so it came back from the app’s last snapshot. Check your latest changes.',
  },
  damaged: {
    title: 'Part of your library was damaged',
    message:
      'Everything else is intact, and your book files will be added back. Some details, notes or settings may be gone.',
  },
};
