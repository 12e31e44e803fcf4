import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QR_MODES} from '@/entities/label/model/label';
import {
  useLabelOptions,
  useSaveSettings,
} from '@/entities/settings/model/useSettings';
import {cellCount} from '@/entities/sheet/model/cells';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {GAP} from '@/shared/theme/metrics';
import {Notice} from '@/shared/ui/Notice';
import {Segmented} from '@/shared/ui/Segmented';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import {lacksShopLocation} from '../model/concerns';
import {isStickerStock, type PrintPlan} from '../model/printPlan';

export function PrintOptions({plan}: {plan: PrintPlan}): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const saveSettings = useSaveSettings();
  const options = useLabelOptions();

  return (
    <>
      {!isStickerStock(plan) && (
        <View style={styles.qr}>
          <Text aria-hidden variant="label" color="muted">
            {t('label.mapCode')}
          </Text>
          <Segmented
            label={t('label.mapCode')}
            options={QR_MODES.map(value => ({
              value,
              label: t(`print.qr.${value}`),
            }))}
            value={options.qrMode}
            onChange={qrMode => saveSettings({qrMode})}
            style={styles.qrChoice}
          />
        </View>
      )}
      {lacksShopLocation(plan, options) && (
        <Notice
          tone="doubt"
          text={t('print.concern.no-shop-location')}
          action={{
            label: t('print.setLocation'),
            onPress: () => navigation.navigate('ShopLocation'),
          }}
        />
      )}
      {plan.kind === 'sheet' && cellCount(plan.sheet) > 1 && (
        <SwitchRow
          label={t('print.cutLines')}
          detail={t('print.cutLinesDetail')}
          value={plan.cutLines}
          onChange={cutLines => saveSettings({cutLines})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qr: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  qrChoice: {flex: 1},
});
