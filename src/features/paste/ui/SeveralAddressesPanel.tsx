import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  addressPlace,
  addressTitle,
} from '@/entities/address/model/describeAddress';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import {GAP} from '@/shared/theme/metrics';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';

interface Props {
  /** Null hides the panel. */
  texts: string[] | null;
  onReviewEach: (texts: string[]) => void;
  onTreatAsOne: () => void;
  onClose: () => void;
}

const MOST_NAMED = 4;

export function SeveralAddressesPanel({
  texts,
  onReviewEach,
  onTreatAsOne,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const pins = usePinDirectory();
  const all = texts ?? [];
  const named = all
    .slice(0, MOST_NAMED)
    .map(text => splitAddress(text, pins))
    .filter(result => result.kind === 'address');

  return (
    <BottomPanel
      visible={texts !== null}
      title={t('paste.severalFound', {found: all.length})}
      onClose={onClose}>
      {named.map(({address}, index) => (
        <View key={index} style={styles.person}>
          <IconTile icon="package-variant-closed" size={40} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={1}>
              {addressTitle(address)}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {addressPlace(address)}
            </Text>
          </View>
        </View>
      ))}
      {all.length > named.length && (
        <Text color="muted">
          {t('paste.andMore', {more: all.length - named.length})}
        </Text>
      )}
      <Button label={t('paste.reviewEach')} onPress={() => onReviewEach(all)} />
      <Button
        kind="soft"
        label={t('paste.treatAsOne')}
        onPress={onTreatAsOne}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  person: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  words: {flex: 1},
});
