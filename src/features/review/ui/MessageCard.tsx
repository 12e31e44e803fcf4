import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MessageSpan} from '@/entities/address/model/split/messageSpans';
import {useColors} from '@/shared/theme/ColorsProvider';
import {FONT, RADIUS} from '@/shared/theme/metrics';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const LINE_BREAKS = /\s*\n\s*/g;

/** The message as it came, with what was left out struck through. */
export function MessageCard({spans}: {spans: MessageSpan[]}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const looks = {
    kept: null,
    'left-out': [styles.leftOut, {color: colors.muted}],
    doubtful: [
      styles.doubtful,
      {color: colors.doubt, backgroundColor: colors.doubtFill},
    ],
  };
  const leftOut = spans
    .filter(span => span.kind === 'left-out')
    .map(span => span.text);

  return (
    <View style={[styles.card, {backgroundColor: colors.accentFill}]}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.content}
        accessibilityHint={
          leftOut.length > 0
            ? t('review.leftOut', {words: leftOut.join(', ')})
            : undefined
        }>
        <View style={styles.titleRow}>
          <Text variant="label" color="muted">
            {t('paste.message')}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={22} />
        </View>
        <Text variant="caption" numberOfLines={isOpen ? undefined : 3}>
          {spans.map(({text, kind}, index) => (
            <Text key={index} variant="caption" style={looks[kind]}>
              {isOpen ? text : text.replace(LINE_BREAKS, '  ')}
            </Text>
          ))}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.field},
  content: {paddingHorizontal: 14, paddingVertical: 10},
  titleRow: {flexDirection: 'row', justifyContent: 'space-between'},
  leftOut: {textDecorationLine: 'line-through'},
  doubtful: {fontFamily: FONT.bold},
});
