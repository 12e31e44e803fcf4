import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore, type StoreApi} from 'zustand';
import type {CameraPreview, CameraPreviewProps} from '@/shared/device/camera';
import {Text} from '@/shared/ui/Text';
import {SAMPLE_IMAGES} from '../../samples/sampleImages';

type Scene = {image: string | null; hasCamera: boolean};

/** A camera that looks at a slip of paper with the chosen sample on it. */
export function createCameraStandIn(
  scene: Pick<StoreApi<Scene>, 'getState' | 'getInitialState' | 'subscribe'>,
): CameraPreview {
  return function CameraStandIn({
    ref,
    torchOn,
    onReady,
    onUnavailable,
  }: CameraPreviewProps): ReactNode {
    const {image, hasCamera} = useStore(scene);
    useImperativeHandle(ref, () => ({
      capture: () => Promise.resolve(image ?? ''),
    }));

    const start = useEffectEvent(() =>
      hasCamera ? onReady({hasTorch: true}) : onUnavailable(),
    );
    useEffect(() => start(), [hasCamera]);

    return (
      <View style={[styles.desk, torchOn && styles.lit]}>
        <Text style={styles.slip}>{SAMPLE_IMAGES[image ?? '']}</Text>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#4A3F35',
  },
  lit: {backgroundColor: '#8A7763'},
  slip: {
    padding: 24,
    color: '#1B2233',
    backgroundColor: '#F4F0E6',
    transform: [{rotate: '-3deg'}],
  },
});
