export { LibraryScreen as LibraryRoute } from '@/src/features/library/presentation/LibraryScreen';
