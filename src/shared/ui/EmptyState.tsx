import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/colors';
import {GAP, GUTTER} from '../theme/metrics';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  text: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or that met an error. */
export function EmptyState({
  icon,
  tone,
  title,
  text,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={88} />
      <Text role="heading" variant="title" centered style={styles.title}>
        {title}
      </Text>
      <Text color="muted" centered>
        {text}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 24,
  },
  title: {marginTop: GUTTER},
  actions: {alignSelf: 'stretch', gap: GAP, marginTop: 20},
});
