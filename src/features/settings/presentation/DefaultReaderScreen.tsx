import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen, ScreenHeader, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { offerUndo } from '@/components/ui/Toast';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { appSettingsChanged } from '../data/appSettingsSlice';
import {
  changeSettings,
  DEFAULT_READER_SETTINGS,
  differingSettings,
  type ReaderSettingsChange,
} from '../domain/readerSettings';
import { ReaderSettingsForm } from './readerForm/ReaderSettingsForm';

export function DefaultReaderScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useDismiss(navigation.goBack, { active: useIsFocused() });
  const settings = useAppSelector((state) => state.appSettings.defaultReader);
  const change = (changed: ReaderSettingsChange) =>
    dispatch(appSettingsChanged({ defaultReader: changeSettings(settings, changed) }));
  return (
    <Screen>
      <ScreenHeader title={t('settings.defaultReader')} onBack={navigation.goBack} />
      <ScreenScroll style={{ gap: space.lg }}>
        <Text variant="small" tone="muted">
          {t('settings.defaultReaderHint')}
        </Text>
        <Card>
          <ReaderSettingsForm settings={settings} onChange={change} />
        </Card>
        <Button
          variant="secondary"
          label={t('settings.restoreDefaults')}
          onPress={() => {
            change(DEFAULT_READER_SETTINGS);
            offerUndo(t('settings.defaultsRestored'), () => change(settings));
          }}
          disabled={differingSettings(settings, DEFAULT_READER_SETTINGS).length === 0}
        />
      </ScreenScroll>
    </Screen>
  );
}
