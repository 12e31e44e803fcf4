import type {TFunction} from 'i18next';
import {formatRupees} from '@/shared/lib/format';
import type {BadgeProps} from '@/shared/ui/Badge';
import type {Label, Payment} from '../model/label';

function paymentBadge(payment: Payment, t: TFunction): BadgeProps {
  if (payment.kind === 'prepaid') {
    return {label: t('label.prepaid'), tone: 'neutral'};
  }
  return payment.rupees === null
    ? {label: t('label.check.amount'), tone: 'doubt'}
    : {label: t('label.cod', {amount: formatRupees(payment.rupees)})};
}

export function labelBadges(label: Label, t: TFunction): BadgeProps[] {
  if (label.kind === 'item') {
    return [{label: t('label.item')}];
  }
  const doubts = label.snapshot.doubts.map<BadgeProps>(({field}) => ({
    label: t(`label.check.${field}`),
    tone: 'doubt',
  }));
  return label.payment ? [...doubts, paymentBadge(label.payment, t)] : doubts;
}
