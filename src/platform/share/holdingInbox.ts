import type {Share, ShareInbox} from '@/shared/device/shareInbox';

interface HoldingInbox extends ShareInbox {
  receive(shares: Share[]): void;
}

/**
 * Holds shares while nobody listens. Android hands each over only once, often
 * before the screens are up.
 */
export function createHoldingInbox(): HoldingInbox {
  const waiting: Share[] = [];
  let listener: ((share: Share) => void) | null = null;

  function deliver(): void {
    if (listener) {
      for (const share of waiting.splice(0)) {
        listener(share);
      }
    }
  }

  return {
    receive(shares) {
      waiting.push(...shares);
      deliver();
    },

    listen(onShare) {
      listener = onShare;
      deliver();
      return () => {
        if (listener === onShare) {
          listener = null;
        }
      };
    },
  };
}
