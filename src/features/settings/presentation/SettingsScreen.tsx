import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { Screen, ScreenHeader, ScreenScroll } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { appSettingsChanged } from '../data/appSettingsSlice';
import { THEME_CHOICES } from '../domain/appSettings';

const LIBRARY_SWITCHES = [
  { name: 'genreSections', icon: 'sections' },
  { name: 'navigator', icon: 'compass' },
  { name: 'indexLabels', icon: 'alphabet' },
  { name: 'coverAccessories', icon: 'badge' },
] as const;

/** Its children are the sections that other features add. */
export function SettingsScreen({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.appSettings);
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Settings')} />
      <ScreenScroll>
        <RowGroup title={t('settings.library')}>
          {LIBRARY_SWITCHES.map(({ name, icon }) => (
            <SwitchRow
              key={name}
              testID={name}
              icon={icon}
              title={t(`settings.${name}`)}
              note={t(`settings.${name}Note`)}
              value={settings[name]}
              onChange={(value) => dispatch(appSettingsChanged({ [name]: value }))}
            />
          ))}
          <Row
            chevron
            icon="rules"
            title={t('settings.rules')}
            note={t('settings.rulesNote')}
            onPress={() => navigation.navigate('Rules')}
          />
        </RowGroup>
        <RowGroup title={t('settings.reading')}>
          <Row
            chevron
            icon="book"
            title={t('settings.defaultReader')}
            note={t('settings.defaultReaderNote')}
            onPress={() => navigation.navigate('DefaultReader')}
          />
        </RowGroup>
        <RowGroup title={t('settings.appearance')}>
          <View style={{ padding: space.md }}>
            <Segments
              label={t('settings.theme.label')}
              testID="theme"
              options={THEME_CHOICES}
              labelOf={(theme) => t(`settings.theme.${theme}`)}
              value={settings.theme}
              onChange={(theme) => dispatch(appSettingsChanged({ theme }))}
            />
          </View>
        </RowGroup>
        {children}
      </ScreenScroll>
    </Screen>
  );
}
