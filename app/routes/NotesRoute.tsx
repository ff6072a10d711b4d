export { NotesScreen as NotesRoute } from '@/src/features/annotations/presentation/NotesScreen';
