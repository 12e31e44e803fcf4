import {useEffect, useEffectEvent} from 'react';
import {isOnlyLocation} from '@/entities/address/model/findLocation';
import {MAX_MESSAGE_LENGTH} from '@/entities/address/model/split/message';
import {useDevice} from '@/shared/device/device';
import {useAreSharesHeld} from '@/shared/device/ShareHold';
import type {Share} from '@/shared/device/shareInbox';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useIsPanelOpen} from '@/shared/ui/PanelHost';

/**
 * Opens each share on top of whatever is open, so no edit is lost. While a
 * panel or a print is under way, the inbox holds shares back.
 */
export function ShareReceiver(): null {
  const {shareInbox} = useDevice();
  const navigation = useStackNavigation();
  const isPanelOpen = useIsPanelOpen();
  const mustWait = useAreSharesHeld() || isPanelOpen;

  const open = useEffectEvent((share: Share) => {
    if (share.kind === 'image') {
      navigation.push('Scan', {imagePath: share.imagePath});
    } else if (
      share.text.length <= MAX_MESSAGE_LENGTH &&
      isOnlyLocation(share.text)
    ) {
      navigation.push('AttachLocation', {text: share.text});
    } else {
      navigation.push('Paste', {text: share.text, source: 'share'});
    }
  });

  useEffect(
    () => (mustWait ? undefined : shareInbox.listen(open)),
    [mustWait, shareInbox],
  );
  return null;
}
