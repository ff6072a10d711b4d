import { CloudSettings } from '@/src/features/cloud/presentation/CloudSettings';
import { SettingsScreen } from '@/src/features/settings/presentation/SettingsScreen';
import { StorageSettings } from '@/src/features/storage/presentation/StorageSettings';

export function SettingsRoute() {
  return (
    <SettingsScreen>
      <CloudSettings />
      <StorageSettings />
    </SettingsScreen>
  );
}
