import type {ReactNode} from 'react';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the words or the button around it speak for it. */
export function Icon({name, size = 24, color = 'muted'}: Props): ReactNode {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
