import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Sheet} from '@/entities/sheet/model/sheet';
import {SheetThumbnail} from '@/entities/sheet/ui/SheetThumbnail';
import {useSheetWords} from '@/entities/sheet/ui/useSheetWords';
import {Card} from '@/shared/ui/Card';
import {StepsCard} from '@/shared/ui/StepsCard';
import {Text} from '@/shared/ui/Text';

export function PrintStep({sheet}: {sheet: Sheet}): ReactNode {
  const {t} = useTranslation();
  const sheetWords = useSheetWords();
  const paper = sheetWords.paper(sheet);

  return (
    <>
      <Card style={styles.intro}>
        <SheetThumbnail sheet={sheet} sizeDp={88} />
        <View style={styles.words}>
          <Text variant="heading">{sheetWords.name(sheet)}</Text>
          <Text variant="caption" color="muted">
            {t('alignment.why')}
          </Text>
        </View>
      </Card>
      <StepsCard
        title={t('alignment.howTitle')}
        steps={[
          t('alignment.how.paper', {paper}),
          t('alignment.how.dialog', {paper}),
          t('alignment.how.scale'),
          t('alignment.how.same'),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  intro: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 4},
  words: {flex: 1},
});
