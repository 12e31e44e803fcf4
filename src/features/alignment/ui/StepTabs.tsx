import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TONES} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/ColorsProvider';
import {MIN_TOUCH, RADIUS} from '@/shared/theme/metrics';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const STEPS = ['print', 'measure', 'check'] as const;

const CURRENT_LOOK = {ink: 'onAccent', fill: 'accent'} as const;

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
        const isDone = index < STEPS.indexOf(step);
        const {ink, fill} = isCurrent
          ? CURRENT_LOOK
          : TONES[isDone ? 'success' : 'accent'];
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
              <View style={[styles.pill, {backgroundColor: colors[fill]}]}>
                {isDone && <Icon name="check" size={16} color={ink} />}
                <Text variant="label" color={ink} maxFontSizeMultiplier={1.3}>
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
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
});
