import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addressLine} from '@/entities/address/model/describeAddress';
import type {AddressLabel, Label, Payment} from '@/entities/label/model/label';

import {formatPhone, formatRupees, joinFilled} from '@/shared/lib/format';
import {GAP} from '@/shared/theme/metrics';
import {Badge, type BadgeProps} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import type {OrderResult} from '../../model/orders/orderResult';
import {describeFailure} from '../importWords';

/** Lets the next card peek in on the narrowest phone. */
export const PREVIEW_CARD_WIDTH = 272;

function paymentBadge(payment: Payment, t: TFunction): BadgeProps {
  if (payment.kind === 'prepaid') {
    return {label: t('label.prepaid'), tone: 'neutral'};
  }
  return payment.rupees === null
    ? {label: t('label.check.amount'), tone: 'doubt'}
    : {label: t('label.cod', {amount: formatRupees(payment.rupees)})};
}

function badgesOf(label: Label, t: TFunction): BadgeProps[] {
  if (label.kind === 'item') {
    return [{label: t('label.item')}];
  }
  const doubts = label.snapshot.doubts.map<BadgeProps>(({field}) => ({
    label: t(`label.check.${field}`),
    tone: 'doubt',
  }));
  return label.payment ? [...doubts, paymentBadge(label.payment, t)] : doubts;
}

export function PreviewCard({result}: {result: OrderResult}): ReactNode {
  const {t} = useTranslation();
  const {label, rowNumber} = result;
  const badges: BadgeProps[] =
    result.kind === 'failed'
      ? [{label: describeFailure(result.failure, t), tone: 'danger'}]
      : badgesOf(label, t);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.top}>
        <Text variant="heading" numberOfLines={2} style={styles.name}>
          {label.kind === 'item' ? label.text : label.snapshot.name}
        </Text>
        <Text variant="caption" color="muted">
          {t('importing.row', {rowNumber})}
        </Text>
      </View>
      {label.kind === 'address' && <AddressLines label={label} />}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Card>
  );
}

function AddressLines({label}: {label: AddressLabel}): ReactNode {
  const {snapshot, orderRef, note} = label;
  const details = joinFilled(
    [formatPhone(snapshot.phone), orderRef, note],
    ' · ',
  );
  return (
    <>
      <Text variant="caption" numberOfLines={4}>
        {addressLine(snapshot)}
      </Text>
      {!!details && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {details}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {width: PREVIEW_CARD_WIDTH, gap: 0, paddingVertical: GAP},
  top: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  name: {flex: 1},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4},
});
