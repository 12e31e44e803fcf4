import type {ReactNode} from 'react';
import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '@/shared/theme/ColorsProvider';
import {GAP, GUTTER, RADIUS} from '@/shared/theme/metrics';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {ParcelPicture} from '@/shared/ui/ParcelPicture';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {DrawerRoutes} from './routes';

const ITEMS: {route: keyof DrawerRoutes; icon: IconName}[] = [
  {route: 'Queue', icon: 'package-variant-closed'},
  {route: 'AddressBook', icon: 'book-open-outline'},
  {route: 'History', icon: 'history'},
  {route: 'Sheets', icon: 'view-grid-outline'},
  {route: 'Settings', icon: 'cog-outline'},
];

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';

  return (
    <View
      aria-hidden={closed}
      style={[
        styles.menu,
        {backgroundColor: colors.card, paddingBottom: insets.bottom},
      ]}>
      <View
        style={[
          styles.brand,
          {backgroundColor: colors.header, paddingTop: insets.top + 24},
        ]}>
        <ParcelPicture width={64} />
        <View style={styles.words}>
          <Text variant="title" color="onHeader">
            {t('app.name')}
          </Text>
          <Text variant="caption" color="onHeader">
            {t('app.tagline')}
          </Text>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {ITEMS.map(({route, icon}) => {
          const current = state.routeNames[state.index] === route;
          return (
            <Touchable
              key={route}
              role="menuitem"
              aria-label={t(`app.menu.${route}`)}
              aria-selected={current}
              onPress={() => {
                navigation.navigate(route);
                navigation.closeDrawer();
              }}
              style={[
                styles.item,
                current && {backgroundColor: colors.accentFill},
              ]}>
              <Icon name={icon} color={current ? 'accent' : 'muted'} />
              <Text
                variant="heading"
                color={current ? 'accent' : 'text'}
                style={styles.words}>
                {t(`app.menu.${route}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <View style={styles.promise}>
        <Icon name="shield-check-outline" size={20} color="success" />
        <Text variant="caption" color="muted" style={styles.words}>
          {t('app.promise')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {flex: 1},
  brand: {flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: 20},
  words: {flex: 1},
  items: {gap: 4, padding: GAP},
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.field,
  },
  promise: {flexDirection: 'row', alignItems: 'center', gap: 8, padding: 20},
});
