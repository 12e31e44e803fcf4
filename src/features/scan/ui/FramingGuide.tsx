import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {GUTTER, RADIUS} from '@/shared/theme/metrics';
import {Text} from '@/shared/ui/Text';

const CORNERS =
  'M1 14V6a5 5 0 0 1 5-5h8M86 1h8a5 5 0 0 1 5 5v8M99 66v8a5 5 0 0 1-5 5h-8M14 79H6a5 5 0 0 1-5-5v-8';

/** Lies over the camera's picture, which is the same in both themes. */
export function FramingGuide(): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 80">
          <Path
            d={CORNERS}
            fill="none"
            stroke="black"
            strokeOpacity={0.4}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Path
            d={CORNERS}
            fill="none"
            stroke="white"
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text variant="strong" color="onHeader" centered style={styles.hint}>
        {t('scan.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    pointerEvents: 'none',
  },
  frame: {width: '100%', aspectRatio: 100 / 80},
  hint: {
    position: 'absolute',
    bottom: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
  },
});
