import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '@/shared/device/camera';
import {bestEffort} from './bestEffort';
import {toFileUri} from './files/paths';

export function CameraPreview({
  ref,
  active,
  torchOn,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    // Five megapixels hold small print, and still fit a cheap phone's memory.
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return toFileUri(filePath);
    },
  }));

  // Not the torchMode prop: it reports to onError, as if the camera had failed,
  // whenever Android drops a switch of the torch, as it does on a double tap.
  useEffect(() => {
    const controller = camera.current?.controller;
    if (running && controller?.device.hasTorch) {
      void bestEffort(controller.setTorchMode(torchOn ? 'on' : 'off'));
    }
  }, [running, torchOn]);

  function handleStarted(): void {
    setRunning(true);
    onReady({hasTorch: camera.current?.controller?.device.hasTorch ?? false});
  }

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={active}
      // A phone held flat over a parcel cannot sense which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
