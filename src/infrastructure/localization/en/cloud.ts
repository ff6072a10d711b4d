export const cloud = {
  title: 'Cloud folder',
  sync: 'Cloud folder sync',
  syncNote: 'Books in the folder appear in your library',
  footer: 'The app only reads this folder. It never changes or deletes anything there.',
  unavailable: 'This browser cannot open a folder. Try Chrome or Edge, or import the files.',
  unnamedFolder: 'Cloud drive folder',
  change: 'Change folder',
  reconnect: 'Reconnect folder',
  scanNow: 'Look for new books',
  status: {
    idle: 'Checked whenever the app opens',
    scanning: 'Looking…',
    failed: 'The folder could not be read. No book was changed.',
  },
  lapsed: 'The system has ended access to the cloud folder.',
  lapsedNote: 'Access has ended. Choose “%{name}” again.',
  found: { one: '1 book found in the cloud folder', other: '%{count} books found in the cloud folder' },
  nothingNew: 'No new books in the cloud folder',

  downloading: 'Downloading…',
  progress: '%{copied} of %{total}',
  cancelDownload: 'Cancel download',
  failedToast: 'Could not download “%{title}”',
  failure: {
    offline: { title: 'Offline – download unavailable', message: 'Connect to a network, then try again.' },
    lapsed: {
      title: 'The cloud folder is not connected',
      message: 'The system has ended access to it. Choose the same folder again.',
    },
    gone: { title: 'No longer in the cloud folder', message: 'Put the file back, or import it.' },
    replaced: {
      title: 'Replaced in the cloud folder',
      message: 'Another file has taken this book’s place in the cloud folder. It was added as a new book.',
    },
    'disk-full': { title: 'This device is out of storage', message: 'Free some space, then try again.' },
    refused: {
      title: 'The download failed',
      message:
        'The cloud drive did not hand the file over. If this goes on, download it in the drive’s own app first.',
    },
  },
  evicted: {
    one: '1 download went back to the cloud, to keep within the cache limit',
    other: '%{count} downloads went back to the cloud, to keep within the cache limit',
  },
  downloadRemoved: 'Download removed',
  downloadKept: 'The download was kept, as its cloud file could not be confirmed',

  cache: 'Cache',
  limit: 'Cache limit',
  megabytes: '%{size} MB',
  used: 'Cloud downloads use %{size}',
  cacheFooter:
    'Over the limit, the downloads that you used longest ago go back to the cloud. Imported books always stay.',
  clear: 'Clear cache',
  clearTitle: 'Clear the cache?',
  clearMessage:
    'Cached pages and cloud downloads are removed. Imported books, notes and reading places stay.',
  cleared: 'Cache cleared',
  clearedExcept: {
    one: 'Cache cleared. 1 download was kept, as its cloud file could not be confirmed',
    other: 'Cache cleared. %{count} downloads were kept, as their cloud files could not be confirmed',
  },
  clearFailed: 'The cache could not be cleared',
};
