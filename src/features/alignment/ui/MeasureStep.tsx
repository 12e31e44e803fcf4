import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Sheet} from '@/entities/sheet/model/sheet';
import {CrowdedEdgesNotice} from '@/entities/sheet/ui/CrowdedEdgesNotice';
import {OffsetField} from '@/entities/sheet/ui/OffsetField';
import {GAP} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Segmented} from '@/shared/ui/Segmented';
import {Text} from '@/shared/ui/Text';
import {hasMeasuringLines} from '../model/measuringLines';
import {
  METHODS,
  OFFSET_LIMITS,
  type Measurement,
} from '../model/useMeasurement';
import {OffsetPicture} from './OffsetPicture';
import {RulerForm} from './RulerForm';

interface Props {
  sheet: Sheet;
  measurement: Measurement;
}

export function MeasureStep({sheet, measurement}: Props): ReactNode {
  const {t} = useTranslation();
  const {method, correction} = measurement;

  return (
    <>
      {hasMeasuringLines(sheet) && (
        <Segmented
          label={t('alignment.step.measure')}
          options={METHODS.map(value => ({
            value,
            label: t(`alignment.method.${value}`),
          }))}
          value={method}
          onChange={measurement.setMethod}
        />
      )}
      {method === 'offset' ? (
        <OffsetForm sheet={sheet} measurement={measurement} />
      ) : (
        <RulerForm sheet={sheet} measurement={measurement} />
      )}
      {correction && (
        <CrowdedEdgesNotice sheet={sheet} correction={correction} />
      )}
    </>
  );
}

function OffsetForm({
  sheet,
  measurement: {entries, setEntry, correction, measuredPage},
}: Props): ReactNode {
  const {t} = useTranslation();
  const {offsetXmm, offsetYmm} = correction ?? measuredPage;
  return (
    <>
      <Card style={styles.picture}>
        <View>
          <Text role="heading" variant="heading">
            {t('alignment.offsetTitle')}
          </Text>
          <Text variant="caption" color="muted">
            {t('alignment.offsetText')}
          </Text>
        </View>
        <OffsetPicture
          moveXmm={offsetXmm - measuredPage.offsetXmm}
          moveYmm={offsetYmm - measuredPage.offsetYmm}
        />
      </Card>
      <OffsetField
        axis="x"
        text={entries.x}
        limits={OFFSET_LIMITS}
        onChange={text => setEntry('x', text)}
      />
      <OffsetField
        axis="y"
        text={entries.y}
        limits={OFFSET_LIMITS}
        onChange={text => setEntry('y', text)}
      />
      {hasMeasuringLines(sheet) && (
        <Notice tone="neutral" text={t('alignment.tryRuler')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {gap: 8, paddingVertical: GAP},
});
