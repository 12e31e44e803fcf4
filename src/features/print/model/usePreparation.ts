import {useEffect, useRef, useState} from 'react';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import type {Label} from '@/entities/label/model/label';
import type {LabelKit} from '@/entities/label/model/labelKit';
import {
  collectWarnings,
  type DrawnLabel,
} from '@/entities/label/model/labelWarning';
import {
  countJobPages,
  drawJobPage,
  type SheetJob,
} from '@/entities/label/model/sheetJob';
import type {PrintDocument} from '@/shared/device/printDialog';
import type {Drawing} from '@/shared/drawing/drawing';
import {writePdf} from '@/shared/drawing/pdf/writePdf';
import {findConcerns, type Concern} from './concerns';
import {drawPlanned, type PrintPlan} from './printPlan';

export interface Progress {
  task: 'checking' | 'building';
  done: number;
  total: number;
}

/** Both tasks give null when they are cancelled. */
export interface Preparation {
  progress: Progress | null;
  cancel: () => void;
  check: (plan: PrintPlan, kit: LabelKit) => Promise<Concern[] | null>;
  buildPdf: (job: SheetJob, kit: LabelKit) => Promise<PrintDocument | null>;
}

/** The slow work before a print, which shows progress and can be cancelled. */
export function usePreparation(): Preparation {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);

  // The seller may be leaving to change a row, which would make this work stale.
  useEffect(() => () => running.current?.abort(), [isFocused]);

  async function run<Result>(
    task: Progress['task'],
    total: number,
    work: (
      signal: AbortSignal,
      report: (done: number) => void,
    ) => Promise<Result>,
  ): Promise<Result | null> {
    const stopper = new AbortController();
    const report = (done: number): void => setProgress({task, done, total});
    running.current = stopper;
    report(0);
    const result = await work(stopper.signal, report).finally(() =>
      setProgress(null),
    );
    return stopper.signal.aborted || !navigation.isFocused() ? null : result;
  }

  function check(plan: PrintPlan, kit: LabelKit): Promise<Concern[] | null> {
    return run('checking', plan.labels.length, async (signal, report) => {
      function draw(label: Label, index: number): DrawnLabel {
        report(index);
        return drawPlanned(plan, label, index, kit);
      }
      return findConcerns(
        plan,
        await collectWarnings(plan.labels, draw, signal),
        kit,
      );
    });
  }

  function buildPdf(
    job: SheetJob,
    kit: LabelKit,
  ): Promise<PrintDocument | null> {
    const name = `Parchi ${dayjs().format('YYYY-MM-DD HH.mm')}`;
    const pageCount = countJobPages(job);
    return run('building', pageCount, async (signal, onProgress) => {
      const drawPage = (pageIndex: number): Drawing =>
        drawJobPage(job, pageIndex, kit).drawing;
      const pdf = await writePdf({
        title: name,
        pageCount,
        drawPage,
        onProgress,
        signal,
      });
      return (
        pdf && {
          name,
          pdf,
          pageWmm: job.sheet.pageWmm,
          pageHmm: job.sheet.pageHmm,
        }
      );
    });
  }

  return {progress, cancel: () => running.current?.abort(), check, buildPdf};
}
