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
