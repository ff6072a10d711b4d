export { DefaultReaderScreen as DefaultReaderRoute } from '@/src/features/settings/presentation/DefaultReaderScreen';
