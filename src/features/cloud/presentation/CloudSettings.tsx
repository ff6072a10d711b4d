import { View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { t } from '@/src/infrastructure/localization';
import { formatBytes, formatNumber } from '@/src/infrastructure/localization/format';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { selectDownloadedBytes } from '../data/cache';
import { confirmAndClearCache, connect, scanAndTell, setCacheLimit, setSync } from './cloudActions';

const LIMITS_MB = ['500', '1000', '2000', '5000', '10000'];

export function CloudSettings() {
  return (
    <>
      <FolderGroup />
      <CacheGroup />
    </>
  );
}

function FolderGroup() {
  const dispatch = useAppDispatch();
  const syncEnabled = useAppSelector((state) => state.appSettings.syncEnabled);
  const folder = useAppSelector((state) => (syncEnabled ? state.cloud.folder : null));
  const scan = useAppSelector((state) => state.cloudStatus.scan);
  const name = folder?.name || t('cloud.unnamedFolder');
  const lapsed = scan === 'lapsed';
  return (
    <RowGroup title={t('cloud.title')} footer={t('cloud.footer')}>
      <SwitchRow
        icon="cloud"
        title={t('cloud.sync')}
        note={t('cloud.syncNote')}
        value={syncEnabled}
        onChange={(on) => dispatch(setSync(on))}
      />
      {folder && (
        <Row
          chevron
          icon={lapsed ? 'cloudOff' : 'folder'}
          danger={lapsed}
          title={t(lapsed ? 'cloud.reconnect' : 'cloud.change')}
          note={lapsed ? t('cloud.lapsedNote', { name }) : name}
          onPress={() => dispatch(connect())}
        />
      )}
      {folder && !lapsed && (
        <Row
          icon="refresh"
          title={t('cloud.scanNow')}
          note={t(`cloud.status.${scan}`)}
          disabled={scan === 'scanning'}
          onPress={() => dispatch(scanAndTell())}
        />
      )}
    </RowGroup>
  );
}

function CacheGroup() {
  const dispatch = useAppDispatch();
  const limit = useAppSelector((state) => state.appSettings.cacheLimitMB);
  const used = useAppSelector(selectDownloadedBytes);
  return (
    <RowGroup title={t('cloud.cache')} footer={t('cloud.cacheFooter')}>
      <View>
        <Row icon="storage" title={t('cloud.limit')} note={t('cloud.used', { size: formatBytes(used) })} />
        <View style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
          <ChoiceChips
            label={t('cloud.limit')}
            testID="cacheLimitMB"
            options={LIMITS_MB}
            labelOf={(megabytes) => t('cloud.megabytes', { size: formatNumber(Number(megabytes)) })}
            value={String(limit)}
            onChange={(megabytes) => dispatch(setCacheLimit(Number(megabytes)))}
          />
        </View>
      </View>
      <Row icon="delete" title={t('cloud.clear')} onPress={() => dispatch(confirmAndClearCache())} />
    </RowGroup>
  );
}
