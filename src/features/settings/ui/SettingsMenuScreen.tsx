import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addressTitle} from '@/entities/address/model/describeAddress';
import {locationText} from '@/entities/address/model/draft/locationText';
import {useSavedPrinters} from '@/entities/printer/model/usePrinters';
import {
  useLabelOptions,
  useSaveSettings,
  useSetting,
} from '@/entities/settings/model/useSettings';
import {phoneLanguage} from '@/shared/i18n/language';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {THEME_CHOICES} from '@/shared/theme/colors';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {Segmented} from '@/shared/ui/Segmented';

/** Each in its own script, so that it can be found whichever one is showing. */
const LANGUAGE_OPTIONS = [
  {value: 'en', label: 'English'},
  {value: 'hi', label: 'हिन्दी'},
] as const;

export function SettingsMenuScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const saveSettings = useSaveSettings();
  const {from, shopLocation, itemTextPt, itemTextPos} = useLabelOptions();
  const language = useSetting('language') ?? phoneLanguage();
  const theme = useSetting('theme');
  const printerNames = useSavedPrinters().map(printer => printer.name);

  return (
    <Screen title={t('app.menu.Settings')}>
      <SectionTitle>{t('settings.labels')}</SectionTitle>
      <Card flush>
        <ListRow
          icon="storefront-outline"
          title={t('settings.from.title')}
          detail={from ? addressTitle(from) : t('settings.notSet')}
          onPress={() => navigation.navigate('FromAddress')}
        />
        <Divider />
        <ListRow
          icon="map-marker-outline"
          title={t('settings.location.title')}
          detail={locationText(shopLocation) || t('settings.notSet')}
          onPress={() => navigation.navigate('ShopLocation')}
        />
        <Divider />
        <ListRow
          icon="format-size"
          title={t('settings.text.title')}
          detail={`${itemTextPt} pt · ${t(`settings.text.${itemTextPos}`)}`}
          onPress={() => navigation.navigate('LabelText')}
        />
        <Divider />
        <ListRow
          icon="printer-pos-outline"
          title={t('printers.title')}
          detail={printerNames.join(', ') || t('settings.noPrinter')}
          onPress={() => navigation.navigate('Printers')}
        />
      </Card>
      <SectionTitle>{t('settings.language')}</SectionTitle>
      <Segmented
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={value => saveSettings({language: value})}
      />
      <SectionTitle>{t('settings.theme.title')}</SectionTitle>
      <Segmented
        label={t('settings.theme.title')}
        options={THEME_CHOICES.map(value => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        value={theme}
        onChange={value => saveSettings({theme: value})}
      />
      <SectionTitle>{t('settings.data')}</SectionTitle>
      <Card flush>
        <ListRow
          icon="backup-restore"
          title={t('backup.title')}
          detail={t('settings.backupDetail')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Divider />
        <ListRow
          icon="shield-check-outline"
          title={t('about.title')}
          detail={t('app.promise')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
