import {useState} from 'react';
import type {BluetoothFault} from '@/shared/device/bluetoothPrinter';
import {useDevice} from '@/shared/device/device';
import {sendJob, type PrinterJob, type RunResult} from './sendJob';

export interface Sending {
  kind: 'sending';
  total: number;
  /** Null while connecting. */
  index: number | null;
  isStopping: boolean;
  stop: () => void;
}

export interface Broken {
  kind: 'broken';
  total: number;
  fault: BluetoothFault;
  nextIndex: number;
  /** Carries on from a label, or gives up with null. */
  resumeAt: (index: number | null) => void;
}

interface BluetoothJob {
  step: Sending | Broken | null;
  /** Sends until all is out or the seller gives up, and tells how many labels went. */
  send: (job: PrinterJob) => Promise<number>;
}

export function useBluetoothJob(): BluetoothJob {
  const {bluetoothPrinter} = useDevice();
  const [step, setStep] = useState<BluetoothJob['step']>(null);

  function sendFrom(job: PrinterJob, firstIndex: number): Promise<RunResult> {
    const stopper = new AbortController();
    function show(index: number | null): void {
      setStep({
        kind: 'sending',
        total: job.labels.length,
        index,
        isStopping: stopper.signal.aborted,
        stop() {
          stopper.abort();
          show(index);
        },
      });
    }
    show(null);
    return sendJob(bluetoothPrinter, job, {
      firstIndex,
      stop: stopper.signal,
      onLabelStart: show,
    });
  }

  async function sendAndResume(
    job: PrinterJob,
    firstIndex: number,
  ): Promise<number> {
    const {nextIndex, fault} = await sendFrom(job, firstIndex);
    const resumeIndex =
      fault &&
      (await new Promise<number | null>(resumeAt =>
        setStep({
          kind: 'broken',
          total: job.labels.length,
          fault,
          nextIndex,
          resumeAt,
        }),
      ));
    return resumeIndex === null ? nextIndex : sendAndResume(job, resumeIndex);
  }

  return {
    step,
    send: job => sendAndResume(job, 0).finally(() => setStep(null)),
  };
}
