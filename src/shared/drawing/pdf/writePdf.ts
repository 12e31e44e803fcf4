import {createBreather} from '@/shared/lib/pause';
import type {Drawing} from '../drawing';

interface PdfJob {
  title: string;
  pageCount: number;
  /** Asked for one page at a time, so a long job never holds all its drawings. */
  drawPage: (pageIndex: number) => Drawing;
  onProgress?: (pagesDone: number) => void;
  signal?: AbortSignal;
}

/** The file's bytes, or null if the signal cancelled the job. */
export async function writePdf(
  job: PdfJob & {signal?: undefined},
): Promise<Uint8Array>;
export async function writePdf(job: PdfJob): Promise<Uint8Array | null>;
export async function writePdf(job: PdfJob): Promise<Uint8Array | null> {
  const {createPdfFile} = await import('./pdfFile');
  const file = await createPdfFile(job.title);
  const breathe = createBreather();
  for (let pageIndex = 0; pageIndex < job.pageCount; pageIndex++) {
    file.addPage(job.drawPage(pageIndex));
    job.onProgress?.(pageIndex + 1);
    await breathe();
    if (job.signal?.aborted) {
      return null;
    }
  }
  return file.save();
}
