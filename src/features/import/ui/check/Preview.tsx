import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {GAP, GUTTER} from '@/shared/theme/metrics';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import type {OrderResult} from '../../model/orders/orderResult';
import {PREVIEW_CARD_WIDTH, PreviewCard} from './PreviewCard';

/** The first orders side by side, so that the columns stay in view below them. */
export function Preview({results}: {results: OrderResult[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle>
        {t('importing.preview', {count: results.length})}
      </SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={PREVIEW_CARD_WIDTH + GAP}
        decelerationRate="fast"
        style={styles.strip}
        contentContainerStyle={styles.cards}>
        {results.map(result => (
          <PreviewCard key={result.rowNumber} result={result} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -GUTTER},
  cards: {gap: GAP, paddingHorizontal: GUTTER},
});
