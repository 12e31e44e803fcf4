import type {Share} from '@/shared/device/shareInbox';

/** What the share library delivers on Android. */
export interface SharedItem {
  text: string | null;
  /** Holds the whole text instead, whenever that starts with "http". */
  weblink: string | null;
  contentUri: string | null;
}

/**
 * A shared file is read where it is, through the access that its app lends us.
 * One that is not an image fails recognition, which tells the seller so.
 */
export function toShares(items: SharedItem[]): Share[] {
  return items.flatMap((item): Share[] => {
    const text = item.text ?? item.weblink ?? '';
    if (text.trim() !== '') {
      return [{kind: 'text', text}];
    }
    // A file:// or web address would have Parchi open it with its own rights.
    return item.contentUri?.startsWith('content://')
      ? [{kind: 'image', imagePath: item.contentUri}]
      : [];
  });
}
