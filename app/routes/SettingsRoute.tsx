export { SettingsScreen as SettingsRoute } from '@/src/features/settings/presentation/SettingsScreen';
