import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {drawLabel} from '@/entities/label/model/drawLabel';
import type {Label, LabelOptions} from '@/entities/label/model/label';
import {LabelPaper} from '@/entities/label/ui/LabelPaper';
import {WithLabelKit} from '@/entities/label/ui/WithLabelKit';
import {DEFAULT_SHEET} from '@/entities/sheet/model/builtInSheets';
import {cellBox} from '@/entities/sheet/model/cells';
import {isStickerSized} from '@/entities/sheet/model/stickerSize';
import {useSheet} from '@/entities/sheet/model/useSheets';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import {GAP} from '@/shared/theme/metrics';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {useLabelOptions, useSetting} from '../model/useSettings';

interface Props {
  label: Label;
  /** Options that are being tried, and are not saved yet. */
  trying?: Partial<LabelOptions>;
}

/** How a label would print on the seller's sheet. */
export function SampleLabel({label, trying}: Props): ReactNode {
  const {t} = useTranslation();
  const options = {...useLabelOptions(), ...trying};
  const lastSheet = useSheet(useSetting('lastSheetId'));
  const isTooSmall =
    label.kind === 'address' &&
    isStickerSized(lastSheet.labelWmm, lastSheet.labelHmm);
  const sheet = isTooSmall ? DEFAULT_SHEET : lastSheet;
  const title = t('label.sampleOn', {sheet: useSheetWords().name(sheet)});

  return (
    <View style={styles.sample}>
      <SectionTitle>{title}</SectionTitle>
      <WithLabelKit labels={[label]} options={options}>
        {kit => (
          <LabelPaper
            name={title}
            drawing={drawLabel(label, cellBox(sheet, 1), kit).drawing}
            maxHeightDp={240}
          />
        )}
      </WithLabelKit>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {gap: GAP},
});
