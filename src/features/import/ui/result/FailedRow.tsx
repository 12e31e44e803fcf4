import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {joinFilled} from '@/shared/lib/format';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import type {FailedOrder} from '../../model/orders/orderResult';
import {describeFailure} from '../importWords';

interface Props {
  row: FailedOrder;
  isMended: boolean;
  onPress: () => void;
}

export function FailedRow({row, isMended, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const {rowNumber, label, failure} = row;
  const who = labelTitle(label) || label.orderRef;
  return (
    <Card flush>
      <ListRow
        title={joinFilled([t('importing.row', {rowNumber}), who], ' · ')}
        detail={isMended ? t('importing.fixed') : describeFailure(failure, t)}
        icon={isMended ? 'check' : 'alert-circle-outline'}
        tone={isMended ? 'success' : 'danger'}
        onPress={onPress}
      />
    </Card>
  );
}
