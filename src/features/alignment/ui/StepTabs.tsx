import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '@/shared/theme/ColorsProvider';
import {MIN_TOUCH, RADIUS} from '@/shared/theme/metrics';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const STEPS = ['print', 'measure', 'check'] as const;

export type Step = (typeof STEPS)[number];

interface Props {
  step: Step;
  onChange: (step: Step) => void;
}

export function StepTabs({step, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View role="tablist" style={styles.tabs}>
      {STEPS.map((each, index) => {
        const isCurrent = each === step;
        return (
          <Fragment key={each}>
            {index > 0 && (
              <View
                style={[styles.joint, {backgroundColor: colors.fieldLine}]}
              />
            )}
            <Touchable
              role="tab"
              aria-selected={isCurrent}
              onPress={() => onChange(each)}
              style={styles.tab}>
              <View
                style={[
                  styles.pill,
                  {
                    backgroundColor: isCurrent
                      ? colors.accent
                      : colors.accentFill,
                  },
                ]}>
                <Text
                  variant="label"
                  color={isCurrent ? 'onAccent' : 'accent'}
                  maxFontSizeMultiplier={1.3}>
                  {index + 1} {t(`alignment.step.${each}`)}
                </Text>
              </View>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -8,
  },
  joint: {flex: 1, height: 1},
  tab: {minHeight: MIN_TOUCH, justifyContent: 'center'},
  pill: {paddingHorizontal: 14, paddingVertical: 4, borderRadius: RADIUS.pill},
});
