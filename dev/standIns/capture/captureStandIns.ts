import {createStore, type StoreApi} from 'zustand';
import {createHoldingInbox} from '@/platform/share/holdingInbox';
import type {Device} from '@/shared/device/device';
import type {FilePicker} from '@/shared/device/filePicker';
import type {PermissionName} from '@/shared/device/permissions';
import {SAMPLE_CONTACTS} from '../../samples/sampleContacts';
import {SAMPLE_IMAGES} from '../../samples/sampleImages';
import {createCameraStandIn} from './camera';

export interface CaptureState {
  /** The sample that the camera sees and the gallery gives. Null is a cancelled pick. */
  image: string | null;
  hasCamera: boolean;
  denied: Partial<Record<PermissionName, boolean>>;
  discardedImages: string[];
  timesSettingsOpened: number;
}

export interface CaptureStandIns extends Pick<
  Device,
  'CameraPreview' | 'contacts' | 'permissions' | 'photos' | 'textRecognizer'
> {
  capture: StoreApi<CaptureState>;
  shareInbox: ReturnType<typeof createHoldingInbox>;
}

/** The camera, the gallery, contacts and shares. A logo is a real file, so it comes from the picker. */
export function createCaptureStandIns(filePicker: FilePicker): CaptureStandIns {
  const capture = createStore<CaptureState>(() => ({
    image: 'Printed address',
    hasCamera: true,
    denied: {},
    discardedImages: [],
    timesSettingsOpened: 0,
  }));
  const isGranted = (name: PermissionName): Promise<boolean> =>
    Promise.resolve(!capture.getState().denied[name]);

  return {
    capture,
    CameraPreview: createCameraStandIn(capture),
    contacts: {list: () => Promise.resolve(SAMPLE_CONTACTS)},
    shareInbox: createHoldingInbox(),
    permissions: {
      check: isGranted,
      request: isGranted,
      openSettings() {
        capture.setState(state => ({
          timesSettingsOpened: state.timesSettingsOpened + 1,
        }));
        return Promise.resolve();
      },
    },
    photos: {
      pick: () => Promise.resolve(capture.getState().image),
      async pickScaled() {
        const pick = await filePicker.pick(Infinity);
        return pick.kind === 'picked' ? pick.bytes : null;
      },
      discard(image) {
        capture.setState(state => ({
          discardedImages: [...state.discardedImages, image],
        }));
        return Promise.resolve();
      },
    },
    textRecognizer: {
      recognize(image) {
        const text = SAMPLE_IMAGES[image];
        return typeof text === 'string'
          ? Promise.resolve(text)
          : Promise.reject(new Error('Not an image'));
      },
    },
  };
}
