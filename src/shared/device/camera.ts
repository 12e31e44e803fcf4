import type {ComponentType, Ref} from 'react';

export interface Shutter {
  /** Takes a photo and gives the path of its temporary file. */
  capture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<Shutter>;
  active: boolean;
  torchOn: boolean;
  onReady: (camera: {hasTorch: boolean}) => void;
  /** The phone has no camera, or it would not start. */
  onUnavailable: () => void;
}

/** Fills its parent. Shown only once the camera permission is granted. */
export type CameraPreview = ComponentType<CameraPreviewProps>;
