import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useDevice} from '@/shared/device/device';
import {readPicture} from '@/shared/drawing/image/readPicture';
import {
  MAX_PICTURE_SIDE_PX,
  pictureUri,
  type Picture,
} from '@/shared/drawing/picture';
import {PAPER_COLORS} from '@/shared/theme/colors';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Notice} from '@/shared/ui/Notice';

interface Props {
  logo: Picture | null;
  onChange: (logo: Picture | null) => void;
}

type Status = 'idle' | 'reading' | 'not-an-image' | 'too-large';

const THUMBNAIL_SIZE = 52;

export function LogoPicker({logo, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const {photos} = useDevice();
  const [status, setStatus] = useState<Status>('idle');

  async function pickAndRead(): Promise<Status> {
    const bytes = await photos.pickScaled(MAX_PICTURE_SIDE_PX);
    const reading = bytes && (await readPicture(bytes));
    if (reading?.kind !== 'read') {
      return reading?.kind ?? 'idle';
    }
    onChange(reading.picture);
    return 'idle';
  }

  async function pick(): Promise<void> {
    setStatus('reading');
    setStatus(await pickAndRead().catch((): Status => 'not-an-image'));
  }

  const hint = t(logo ? 'settings.logo.change' : 'settings.logo.hint');
  return (
    <>
      <Card flush>
        <ListRow
          title={t(logo ? 'settings.logo.title' : 'settings.logo.add')}
          detail={status === 'reading' ? t('settings.logo.reading') : hint}
          leading={
            logo ? (
              <Image
                aria-hidden
                source={{uri: pictureUri(logo)}}
                resizeMode="contain"
                style={styles.logo}
              />
            ) : (
              <IconTile icon="image-outline" size={THUMBNAIL_SIZE} />
            )
          }
          actions={
            logo && (
              <IconButton
                icon="trash-can-outline"
                label={t('settings.logo.remove')}
                onPress={() => onChange(null)}
              />
            )
          }
          onPress={pick}
        />
      </Card>
      {(status === 'not-an-image' || status === 'too-large') && (
        <Notice tone="danger" text={t(`settings.logo.${status}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 8,
    backgroundColor: PAPER_COLORS.paper,
  },
});
