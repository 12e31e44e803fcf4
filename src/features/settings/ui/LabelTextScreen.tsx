import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ITEM_TEXT_POSITIONS,
  MAX_ITEM_TEXT_PT,
  MIN_ITEM_TEXT_PT,
} from '@/entities/label/model/label';
import {
  useLabelOptions,
  useSaveSettings,
} from '@/entities/settings/model/useSettings';
import {SampleLabel} from '@/entities/settings/ui/SampleLabel';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CountStepper} from '@/shared/ui/CountStepper';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {Segmented} from '@/shared/ui/Segmented';

export function LabelTextScreen(): ReactNode {
  const {t} = useTranslation();
  const saveSettings = useSaveSettings();
  const saved = useLabelOptions();
  const [itemTextPt, setItemTextPt] = useState(saved.itemTextPt);
  const [itemTextPos, setItemTextPos] = useState(saved.itemTextPos);
  const leave = useLeaveGuard(
    itemTextPt !== saved.itemTextPt || itemTextPos !== saved.itemTextPos,
  );
  const limits = {min: MIN_ITEM_TEXT_PT, max: MAX_ITEM_TEXT_PT};

  async function submit(): Promise<void> {
    if (await saveSettings({itemTextPt, itemTextPos})) {
      leave();
    }
  }

  return (
    <Screen
      title={t('settings.text.title')}
      footer={<Button label={t('common.save')} onPress={submit} />}>
      <SampleLabel
        label={{kind: 'item', text: t('settings.text.sample')}}
        trying={{itemTextPt, itemTextPos}}
      />
      <Card>
        <CountStepper
          label={t('settings.text.size', limits)}
          value={itemTextPt}
          limits={limits}
          step={2}
          onChange={setItemTextPt}
        />
        <Segmented
          label={t('settings.text.position')}
          options={ITEM_TEXT_POSITIONS.map(value => ({
            value,
            label: t(`settings.text.${value}`),
          }))}
          value={itemTextPos}
          onChange={setItemTextPos}
        />
      </Card>
      <Notice tone="neutral" text={t('settings.text.hint')} />
    </Screen>
  );
}
