import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'accent', size = 44}: Props): ReactNode {
  const colors = useColors();
  const {ink, fill} = TONES[tone];
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View style={[styles.tile, shape, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
