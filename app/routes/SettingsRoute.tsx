import { RowGroup } from '@/components/ui/Row';
import { CloudSettings } from '@/src/features/cloud/presentation/CloudSettings';
import { SettingsScreen } from '@/src/features/settings/presentation/SettingsScreen';
import { ErrorLogRow } from '@/src/features/storage/presentation/ErrorLogRow';

export function SettingsRoute() {
  return (
    <SettingsScreen>
      <CloudSettings />
      <RowGroup>
        <ErrorLogRow />
      </RowGroup>
    </SettingsScreen>
  );
}
