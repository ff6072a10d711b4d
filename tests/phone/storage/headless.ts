import fs from 'node:fs';
import path from 'node:path';

import { bookCalled } from '../../support/records';
import { device, phone } from '../support/phone';

// These tests restart hundreds of times and never look at a page, so every book has three blank ones.
jest.mock('@/src/infrastructure/engineClient/engineClient', () => ({
  engineClient: {
    index: async ({ path: file }) => ({ format: file.endsWith('.pdf') ? 'pdf' : 'cbz', pageCount: 3 }),
    metadata: async () => ({}),
    pageSizes: async () => [null],
    async saveJpeg(_file, _request, to) {
      await require('@/src/infrastructure/files/files')
        .files.writeText(to, 'cover')
        .catch(({ code }) => {
          throw new (require('@/src/engine/protocol/errors').EngineError)(code);
        });
      return { width: 2, height: 3 };
    },
    forget: async () => {},
    clearCache: async () => {},
  },
}));

/** Ends the app if it runs, and opens its store and runs its recovery as a launch does, with no screens. */
export async function relaunch() {
  phone.kill();
  const modules = {
    ...require('@/app/rootReducer'),
    ...require('@/src/features/annotations/data/annotationSlices'),
    ...require('@/src/features/cloud/data/cache'),
    ...require('@/src/features/cloud/data/cloudSlice'),
    ...require('@/src/features/cloud/data/download'),
    ...require('@/src/features/cloud/data/grantedCloudFolder'),
    ...require('@/src/features/cloud/data/scan'),
    ...require('@/src/features/importing/data/importQueue'),
    ...require('@/src/features/books/data/booksSlice'),
    ...require('@/src/features/storage/data/recovery'),
    ...require('@/src/features/books/data/removal'),
    ...require('@/src/features/metadata/data/edits'),
    ...require('@/src/features/metadata/data/customCover'),
    ...require('@/src/features/storage/data/backup/backup'),
    ...require('@/src/features/storage/data/backup/restore'),
    ...require('@/src/features/reader/data/session'),
    ...require('@/src/features/settings/data/appSettingsSlice'),
    ...require('@/src/infrastructure/files/folderAccess'),
    ...require('@/src/infrastructure/store/persistence'),
  };
  const { dispatch, getState } = await modules.openStore(modules.storeDefinition);
  await dispatch(modules.recoverRecords());
  await dispatch(modules.recoverFiles());

  fs.mkdirSync(path.join(device.disk.cache, 'cache'), { recursive: true });
  const books = () => modules.selectAllBooks(getState());
  return {
    ...modules,
    dispatch,
    getState,
    books,
    book: (fileName: string) => books().find((book) => book.fileName === fileName),
    notesOf: (id: string) => modules.bookmarks.selectOfBook(getState(), id).map(({ note }) => note),
    cloudFolder: () => modules.grantedCloudFolder(getState().cloud.folder),

    import: (offered: { name: string; path: string }[], relink?) =>
      dispatch(
        modules.importFiles(
          offered.map((file) => {
            const source = device.handOver(file, device.disk.cache, true);
            const { size } = fs.statSync(file.path);
            return { name: file.name, size, source, disposable: source.startsWith('file:') };
          }),
          relink,
        ),
      ),

    async giveCover(bookId: string, picture: string) {
      const customCover = `covers/${bookId}/${picture}.jpg`;
      await require('@/src/infrastructure/files/files').files.writeText(customCover, picture);
      await dispatch(modules.chooseCover(bookId, { customCover }));
    },

    backUp: async () =>
      fs.readFileSync(path.join(device.disk.cache, await modules.writeBackup(getState(), () => {}))),

    async restore(bytes: Buffer) {
      fs.writeFileSync(path.join(device.disk.cache, 'cache/picked'), bytes);
      return dispatch(
        modules.restoreBackup(await modules.readBackup('cache/picked', bytes.length, () => {}), () => {}),
      );
    },

    addNote: (bookId: string, note: string) => dispatch(modules.bookmarks.saved([bookmarkOf(bookId, note)])),

    /** Grants the folder last offered, and turns sync on. */
    async connect(folder?: string) {
      if (folder) device.nextFolder = { path: folder };
      dispatch(modules.folderGranted(await modules.folderAccess.pick()));
      dispatch(modules.appSettingsChanged({ syncEnabled: true }));
    },
  };
}

export const bookmarkOf = (bookId: string, note: string) => ({
  id: `${bookId} ${note}`,
  bookId,
  page: 1,
  title: '',
  note,
  createdAt: '2024-05-02T10:00:00.000Z',
});

export const ghosts = (count: number) =>
  Array.from({ length: count }, (_, index) => bookCalled(`Old ${index}`));

export const managed = (storedPath = '') => path.join(device.disk.documents, 'library', storedPath);

export const pictureOf = ({ customCover }) => customCover && fs.readFileSync(managed(customCover), 'utf8');

export const filesIn = (folder: string) => device.disk.list(managed(folder));

export const bookFiles = () =>
  ['books', 'downloads'].flatMap((folder) => filesIn(folder).map((name) => `${folder}/${name}`));
