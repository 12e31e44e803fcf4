import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinFilled} from '@/shared/lib/format';
import {useColors} from '@/shared/theme/ColorsProvider';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {isOtherMake} from '../model/builtInSheets';
import {cellCount} from '../model/cells';
import type {Sheet} from '../model/sheet';
import {useIsAligned} from '../model/useSheets';
import {AlignedBadge} from './AlignedBadge';
import {SheetThumbnail} from './SheetThumbnail';
import {useSheetWords} from './useSheetWords';

export interface SheetChoice {
  /** Makes the rows a choice of one, with this sheet ticked. Null ticks none. */
  selectedId?: string | null;
  onPick: (sheet: Sheet) => unknown;
}

function useRowWords(sheet: Sheet): {title: string; footnote: string} {
  const {t} = useTranslation();
  const title = useSheetWords().name(sheet);
  const brands = sheet.matches.join(', ');
  if (!sheet.builtIn) {
    return {title, footnote: t('sheets.perSheet', {labels: cellCount(sheet)})};
  }
  if (isOtherMake(sheet)) {
    return {title: brands, footnote: ''};
  }
  const alike = sheet.sameSizeAs?.join(', ');
  const sameSize = alike && t('sheets.sameSizeAs', {brands: alike});
  return {title, footnote: joinFilled([brands, sameSize], ', ')};
}

export function SheetRow({
  sheet,
  selectedId,
  onPick,
}: SheetChoice & {sheet: Sheet}): ReactNode {
  const colors = useColors();
  const {sizeLine} = useSheetWords();
  const {title, footnote} = useRowWords(sheet);
  const aligned = useIsAligned(sheet.id);
  const checked = sheet.id === selectedId;
  return (
    <View style={checked && {backgroundColor: colors.accentFill}}>
      <ListRow
        title={title}
        detail={sizeLine(sheet)}
        leading={<SheetThumbnail sheet={sheet} />}
        choice={selectedId === undefined ? undefined : {role: 'radio', checked}}
        trailing={
          checked ? <Icon name="check-circle" color="accent" /> : undefined
        }
        onPress={() => onPick(sheet)}>
        {!!footnote && (
          <Text variant="caption" color="muted">
            {footnote}
          </Text>
        )}
        {aligned && (
          <View style={styles.badge}>
            <AlignedBadge sheetId={sheet.id} />
          </View>
        )}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'flex-start', paddingTop: 4},
});
