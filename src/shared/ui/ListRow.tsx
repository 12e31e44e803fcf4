import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/colors';
import {GAP} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable, type Action} from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Ends the row, in place of the chevron. */
  trailing?: ReactNode;
  /** Buttons of their own, kept beside the row so a screen reader reaches them. */
  actions?: ReactNode;
  /** Shown under the detail. */
  children?: ReactNode;
  /** Makes the row one of a set of choices. */
  choice?: {role: 'radio' | 'checkbox'; checked: boolean};
  onPress: Action;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  actions,
  children,
  choice,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const hasChevron = trailing === undefined && !actions && !choice;
  return (
    <View style={styles.row}>
      <Touchable
        role={choice?.role ?? 'button'}
        aria-checked={choice?.checked}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.main, !!actions && styles.beforeActions]}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {detail}
            </Text>
          )}
          {children}
        </View>
        {hasChevron ? <Icon name="chevron-right" /> : trailing}
      </Touchable>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GAP,
    paddingVertical: 10,
  },
  beforeActions: {paddingRight: 0},
  words: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
});
