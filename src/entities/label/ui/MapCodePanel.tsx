import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {PAPER_COLORS} from '@/shared/theme/colors';
import {RADIUS} from '@/shared/theme/metrics';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';

interface Props {
  /** Null hides the panel. */
  url: string | null;
  onClose: () => void;
}

/** Shows a map QR on screen, to try it with another phone before printing. */
export function MapCodePanel({url, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomPanel
      visible={url !== null}
      title={t('label.mapCode')}
      onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={t('label.mapCode')}
        style={styles.paper}>
        {url !== null && <QRCode value={url} size={220} ecl="L" />}
      </View>
      <Text color="muted" centered>
        {t('label.mapCodeHint')}
      </Text>
      <Button kind="soft" label={t('common.done')} onPress={onClose} />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: 24,
    borderRadius: RADIUS.card,
    backgroundColor: PAPER_COLORS.paper,
  },
});
