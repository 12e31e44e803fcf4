import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {useHasLargeText} from '@/shared/ui/useHasLargeText';

const CHOICES = [
  {route: 'Paste', icon: 'content-paste'},
  {route: 'Scan', icon: 'camera-outline'},
  {route: 'Import', icon: 'file-table-outline'},
  {route: 'Contacts', icon: 'account-outline'},
  {route: 'PickFromBook', icon: 'book-open-outline'},
  {route: 'Notes', icon: 'tag-text-outline'},
] as const;

export type AddRoute = (typeof CHOICES)[number]['route'];

/** The six ways to add a label. */
export function AddChoices({
  onChoose,
}: {
  onChoose: (route: AddRoute) => void;
}): ReactNode {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.grid}>
      {CHOICES.map(({route, icon}) => (
        <Card
          key={route}
          flush
          style={[styles.card, hasLargeText && styles.wide]}>
          <Touchable
            aria-label={t(`queue.add.${route}`)}
            onPress={() => onChoose(route)}
            style={styles.choice}>
            <IconTile icon={icon} size={40} />
            <Text variant="strong" style={styles.label}>
              {t(`queue.add.${route}`)}
            </Text>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  card: {flexGrow: 1, flexBasis: '40%'},
  wide: {flexBasis: '100%'},
  choice: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 8,
  },
  label: {flex: 1, fontSize: 15, lineHeight: 23},
});
