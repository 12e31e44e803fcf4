import {Platform} from 'react-native';
import SharingIntent from 'react-native-receive-sharing-intent';
import type {ShareInbox} from '@/shared/device/shareInbox';
import {createHoldingInbox} from './holdingInbox';
import {toShares, type SharedItem} from './toShares';

/** Call it once: the library has no way to stop listening and start again. */
export function openShareInbox(): ShareInbox {
  const inbox = createHoldingInbox();
  if (Platform.OS === 'android') {
    SharingIntent.getReceivedFiles(
      (items: SharedItem[]) => inbox.receive(toShares(items)),
      // The library's error means that the intent held nothing to share.
      () => inbox.receive([]),
    );
  }
  return inbox;
}
