export interface PrintDocument {
  name: string;
  pdf: Uint8Array;
  pageWmm: number;
  pageHmm: number;
}

/** The system's print dialog. */
export interface PrintDialog {
  /** Android 16 and later print at true size only when a job has one page. */
  readonly shrinksLongJobs: boolean;
  /** Resolves when the dialog closes, which does not mean that anything printed. */
  print(document: PrintDocument): Promise<void>;
}
