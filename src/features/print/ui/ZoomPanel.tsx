import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {labelTitle} from '@/entities/label/model/describeLabel';
import type {DrawnLabel} from '@/entities/label/model/labelWarning';
import {LabelPaper} from '@/entities/label/ui/LabelPaper';
import {WithLabelKit} from '@/entities/label/ui/WithLabelKit';
import {useEditRows} from '@/entities/queue/model/useEditRows';
import {useLabelOptions} from '@/entities/settings/model/useSettings';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {SideBySide} from '@/shared/ui/SideBySide';
import {drawPlanned, type PrintPlan} from '../model/printPlan';
import {Pager} from './Pager';

interface Props {
  plan: PrintPlan;
  /** Null hides the panel. */
  index: number | null;
  onChange: (index: number | null) => void;
}

/** One label, large enough to read. */
export function ZoomPanel({plan, index, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const options = useLabelOptions();
  const editRows = useEditRows();
  const row = index === null ? undefined : plan.labelRows[index];
  const name = row ? labelTitle(row.label) : '';
  const total = plan.labels.length;

  function renderLabel({drawing, warnings}: DrawnLabel): ReactNode {
    return (
      <>
        <LabelPaper name={name} drawing={drawing} maxHeightDp={440} />
        {warnings.map(({kind}) => (
          <Notice key={kind} tone="doubt" text={t(`print.warning.${kind}`)} />
        ))}
      </>
    );
  }

  return (
    <BottomPanel
      visible={row !== undefined}
      title={t('print.zoomTitle')}
      onClose={() => onChange(null)}>
      {row && index !== null && (
        <>
          <WithLabelKit labels={[row.label]} options={options}>
            {kit => renderLabel(drawPlanned(plan, row.label, index, kit))}
          </WithLabelKit>
          <Pager
            label={t('print.stretch', {first: index + 1, total, count: 1})}
            index={index}
            count={total}
            onChange={onChange}
          />
          <SideBySide>
            <Button
              kind="soft"
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => {
                onChange(null);
                editRows([row]);
              }}
            />
            <Button
              kind="soft"
              label={t('common.done')}
              onPress={() => onChange(null)}
            />
          </SideBySide>
        </>
      )}
    </BottomPanel>
  );
}
