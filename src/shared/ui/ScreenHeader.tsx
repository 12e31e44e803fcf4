import type {ReactNode} from 'react';
import {DrawerActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../theme/ColorsProvider';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import type {Action} from './Touchable';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: Action;
  disabled?: boolean;
}

export interface ScreenHeaderProps {
  title: string;
  /** Replaces the menu or Back button. */
  leading?: HeaderAction;
  actions?: readonly HeaderAction[];
}

/** The menu on the drawer's screens, and Back on all others. */
function useWayOut(): HeaderAction {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return navigation.getState()?.type === 'drawer'
    ? {
        icon: 'menu',
        label: t('common.openMenu'),
        onPress: () => navigation.dispatch(DrawerActions.openDrawer()),
      }
    : {
        icon: 'arrow-left',
        label: t('common.back'),
        onPress: () => navigation.goBack(),
      };
}

export function ScreenHeader({
  title,
  leading,
  actions = [],
}: ScreenHeaderProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wayOut = useWayOut();
  return (
    <View style={{backgroundColor: colors.header, paddingTop: insets.top}}>
      <View style={styles.bar}>
        <IconButton color="onHeader" {...(leading ?? wayOut)} />
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </Text>
        {actions.map(action => (
          <IconButton key={action.icon} color="onHeader" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  title: {flex: 1, paddingHorizontal: 4},
});
