import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {groupDigits} from '@/shared/lib/format';
import type {Contents} from '@/shared/storage/database';
import {GAP} from '@/shared/theme/metrics';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

const LISTED = [
  {collection: 'addressBook', icon: 'book-open-outline'},
  {collection: 'queue', icon: 'package-variant-closed'},
  {collection: 'history', icon: 'history'},
  {collection: 'sheets', icon: 'view-grid-outline'},
  {collection: 'printers', icon: 'printer-pos-outline'},
] as const;

/** How much of each thing a phone or a backup holds. */
export function ContentsList({contents}: {contents: Contents}): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      {LISTED.map(({collection, icon}) => (
        <View key={collection} accessible style={styles.row}>
          <Icon name={icon} size={20} />
          <Text style={styles.name}>{t(`backup.holds.${collection}`)}</Text>
          <Text variant="heading">
            {groupDigits(contents[collection]?.length ?? 0)}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('backup.holds.rest')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  name: {flex: 1},
});
