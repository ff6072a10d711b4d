import { CloudSettings } from '@/src/features/cloud/presentation/CloudSettings';
import { SettingsScreen } from '@/src/features/settings/presentation/SettingsScreen';

export function SettingsRoute() {
  return (
    <SettingsScreen>
      <CloudSettings />
    </SettingsScreen>
  );
}
