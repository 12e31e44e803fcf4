import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LabelWarning} from '@/entities/label/model/labelWarning';
import {useColors} from '@/shared/theme/ColorsProvider';
import {Icon} from '@/shared/ui/Icon';

/** Sits on a label's corner in the preview when some of its text will not print. */
export function WarningMarker({
  warnings,
}: {
  warnings: LabelWarning[];
}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const loss = warnings.find(
    ({kind}) => kind === 'overflow' || kind === 'missing-glyph',
  );
  return (
    loss && (
      <View
        accessible
        role="img"
        aria-label={t(`print.warning.${loss.kind}`)}
        style={[
          styles.marker,
          {backgroundColor: colors.doubtFill, borderColor: colors.doubtLine},
        ]}>
        <Icon name="alert" size={14} color="doubt" />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 2,
    borderRadius: 6,
    borderWidth: 1,
  },
});
