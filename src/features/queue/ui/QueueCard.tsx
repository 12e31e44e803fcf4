import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {LabelRow} from '@/entities/label/ui/LabelRow';
import {copiesToPrint, type QueueRow} from '@/entities/queue/model/queueRow';
import {useDeleteRows} from '@/entities/queue/model/useDeleteRows';
import {useEditRows} from '@/entities/queue/model/useEditRows';
import {useColors} from '@/shared/theme/ColorsProvider';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import type {Selection} from '../model/useSelection';

interface Props {
  row: QueueRow;
  mode: Selection['mode'];
  chosen: boolean;
  onToggle: (id: string) => void;
  onMoveAfter?: (id: string) => unknown;
}

export const QueueCard = memo(function QueueCard({
  row,
  mode,
  chosen,
  onToggle,
  onMoveAfter,
}: Props): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const editRows = useEditRows();
  const deleteRows = useDeleteRows();
  const shown = {
    label: row.label,
    copies: copiesToPrint(row),
    printed: row.printedAt !== undefined,
  };

  return (
    <Card flush style={chosen && {borderColor: colors.accent}}>
      {mode === 'off' && (
        <LabelRow
          {...shown}
          onPress={() => editRows([row])}
          onLongPress={() => onToggle(row.id)}
          actions={
            <IconButton
              icon="trash-can-outline"
              label={t('common.deleteNamed', {name: labelTitle(row.label)})}
              onPress={() => deleteRows([row])}
            />
          }
        />
      )}
      {mode === 'choosing' && (
        <LabelRow
          {...shown}
          icon={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          choice={{role: 'checkbox', checked: chosen}}
          onPress={() => onToggle(row.id)}
        />
      )}
      {mode === 'moving' && (
        <LabelRow
          {...shown}
          icon="arrow-down-left"
          onPress={() => onMoveAfter?.(row.id)}
        />
      )}
    </Card>
  );
});
