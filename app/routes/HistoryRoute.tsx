export { HistoryScreen as HistoryRoute } from '@/src/features/library/presentation/HistoryScreen';
