import {useRef, useState, type ReactNode} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Shutter} from '@/shared/device/camera';
import {useDevice} from '@/shared/device/device';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {FramingGuide} from './FramingGuide';

interface Props {
  onCapture: (takePhoto: () => Promise<string | null>) => Promise<void>;
  onPick: () => Promise<void>;
  onUnavailable: () => void;
}

export function Viewfinder({
  onCapture,
  onPick,
  onUnavailable,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {CameraPreview} = useDevice();
  const isFocused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<{hasTorch: boolean} | null>(null);
  const [torchOn, setTorchOn] = useState(false);

  return (
    <Screen
      fixed
      title={t('scan.title')}
      footer={
        <View style={styles.buttons}>
          <IconButton
            icon="image-outline"
            color="accent"
            fill="accentFill"
            label={t('scan.pick')}
            onPress={onPick}
          />
          <Button
            icon="camera-outline"
            label={t('scan.capture')}
            disabled={camera === null}
            onPress={() =>
              onCapture(async () => (await shutter.current?.capture()) ?? null)
            }
            style={styles.capture}
          />
          {camera?.hasTorch && (
            <IconButton
              icon={torchOn ? 'flashlight' : 'flashlight-off'}
              color={torchOn ? 'onAccent' : 'accent'}
              fill={torchOn ? 'accent' : 'accentFill'}
              label={t(torchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setTorchOn(!torchOn)}
            />
          )}
        </View>
      }>
      <View style={styles.camera}>
        <CameraPreview
          ref={shutter}
          active={isFocused}
          torchOn={torchOn}
          onReady={setCamera}
          onUnavailable={onUnavailable}
        />
        <FramingGuide />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {flex: 1, backgroundColor: 'black'},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  capture: {flex: 1},
});
