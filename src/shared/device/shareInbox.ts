export type Share =
  {kind: 'text'; text: string} | {kind: 'image'; imagePath: string};

/** What other apps share with Parchi. Only Android delivers any. */
export interface ShareInbox {
  /**
   * Delivers each share once, starting with the one that opened the app.
   * Returns the function that stops listening.
   */
  listen(onShare: (share: Share) => void): () => void;
}
