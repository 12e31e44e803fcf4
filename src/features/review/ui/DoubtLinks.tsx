import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Doubt, DoubtField} from '@/entities/address/model/address';
import {GAP, MIN_TOUCH} from '@/shared/theme/metrics';
import {Badge} from '@/shared/ui/Badge';
import {Touchable} from '@/shared/ui/Touchable';

interface Props {
  doubts: Doubt[];
  onPress: (field: DoubtField) => void;
}

/** The open doubts, kept in view above the main button. Each leads to its field. */
export function DoubtLinks({doubts, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    doubts.length > 0 && (
      <View style={styles.links}>
        {doubts.map(({field}) => (
          <Touchable
            key={field}
            role="link"
            onPress={() => onPress(field)}
            style={styles.link}>
            <Badge
              tone="doubt"
              icon="alert-outline"
              label={t(`label.check.${field}`)}
            />
          </Touchable>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 4,
    marginTop: -GAP,
    marginBottom: -8,
  },
  link: {minHeight: MIN_TOUCH, justifyContent: 'center'},
});
