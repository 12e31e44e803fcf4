import type {ReactNode} from 'react';
import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {
  locationRule,
  locationText,
  pointIn,
} from '@/entities/address/model/draft/locationText';
import {LocationField} from '@/entities/label/ui/LocationField';
import {
  useSaveSettings,
  useSetting,
} from '@/entities/settings/model/useSettings';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {StepsCard} from '@/shared/ui/StepsCard';
import {Text} from '@/shared/ui/Text';

export function ShopLocationScreen(): ReactNode {
  const {t} = useTranslation();
  const saveSettings = useSaveSettings();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {location: locationText(useSetting('shopLocation'))},
    resolver: yupResolver(yup.object({location: locationRule(t)})),
    mode: 'onTouched',
  });
  const leave = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async ({location}) => {
    if (await saveSettings({shopLocation: pointIn(location)})) {
      leave();
    }
  });

  return (
    <Screen
      title={t('settings.location.title')}
      footer={<Button label={t('common.save')} onPress={submit} />}>
      <Text color="muted">{t('settings.location.hint')}</Text>
      <LocationField
        control={control}
        name="location"
        label={t('settings.location.field')}
      />
      <StepsCard
        title={t('settings.location.how')}
        steps={[
          t('settings.location.open'),
          t('settings.location.hold'),
          t('settings.location.copy'),
        ]}
      />
    </Screen>
  );
}
