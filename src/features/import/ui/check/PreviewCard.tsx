import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addressLine} from '@/entities/address/model/describeAddress';
import type {AddressLabel} from '@/entities/label/model/label';
import {labelBadges} from '@/entities/label/ui/labelBadges';
import {formatPhone, joinFilled} from '@/shared/lib/format';
import {GAP} from '@/shared/theme/metrics';
import {Badge, type BadgeProps} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import type {OrderResult} from '../../model/orders/orderResult';
import {describeFailure} from '../importWords';

/** Lets the next card peek in on the narrowest phone. */
export const PREVIEW_CARD_WIDTH = 272;

export function PreviewCard({result}: {result: OrderResult}): ReactNode {
  const {t} = useTranslation();
  const {label, rowNumber} = result;
  const badges: BadgeProps[] =
    result.kind === 'failed'
      ? [{label: describeFailure(result.failure, t), tone: 'danger'}]
      : labelBadges(label, t);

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
