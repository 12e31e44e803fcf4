import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PrinterRow} from '@/entities/printer/ui/PrinterRow';
import {AlignedBadge} from '@/entities/sheet/ui/AlignedBadge';
import {CrowdedEdgesNotice} from '@/entities/sheet/ui/CrowdedEdgesNotice';
import {SheetThumbnail} from '@/entities/sheet/ui/SheetThumbnail';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {GAP, MIN_TOUCH} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {PrintPlan} from '../model/printPlan';
import {StockPicker} from './StockPicker';

/** The chosen sheet or printer. A tap opens the list of all of them. */
export function StockCard({plan}: {plan: PrintPlan}): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const sheetWords = useSheetWords();
  const [isPicking, setPicking] = useState(false);
  const row = {
    trailing: <Icon name="chevron-down" color="text" />,
    onPress: () => setPicking(true),
  };

  return (
    <>
      <Card flush>
        {plan.kind === 'printer' ? (
          <PrinterRow printer={plan.printer} {...row} />
        ) : (
          <>
            <ListRow
              title={sheetWords.name(plan.sheet)}
              detail={sheetWords.sizeLine(plan.sheet)}
              leading={<SheetThumbnail sheet={plan.sheet} sizeDp={44} />}
              {...row}
            />
            <Divider />
            <Touchable
              onPress={() =>
                navigation.navigate('Alignment', {sheetId: plan.sheet.id})
              }
              style={styles.alignment}>
              <AlignedBadge sheetId={plan.sheet.id} />
              <Text variant="label" color="accent" style={styles.link}>
                {t('alignment.title')}
              </Text>
              <Icon name="chevron-right" color="accent" />
            </Touchable>
          </>
        )}
      </Card>
      {plan.kind === 'sheet' && (
        <CrowdedEdgesNotice sheet={plan.sheet} correction={plan.correction} />
      )}
      <StockPicker
        visible={isPicking}
        stock={plan}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  alignment: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GAP,
  },
  link: {flex: 1, textAlign: 'right'},
});
