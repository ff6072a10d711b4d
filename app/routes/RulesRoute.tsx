export { RulesScreen as RulesRoute } from '@/src/features/metadata/presentation/RulesScreen';
