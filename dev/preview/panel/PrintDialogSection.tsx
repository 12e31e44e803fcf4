import {useMemo, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {PrintDocument} from '@/shared/device/printDialog';
import type {PrintDialogStandIn} from '../../standIns/printDialog';
import {objectUrl} from '../browserDevice';
import {Checkbox} from './Checkbox';

export function PrintDialogSection({
  dialog,
}: {
  dialog: PrintDialogStandIn;
}): ReactNode {
  const documents = useStore(dialog.store, state => state.documents);
  return (
    <section>
      <h2>Print dialog</h2>
      <Checkbox
        label="Android 16 or later (one sheet a job)"
        onChange={shrinksLongJobs => dialog.store.setState({shrinksLongJobs})}
      />
      <Checkbox
        label="The dialog fails to open"
        onChange={failing => dialog.store.setState({failing})}
      />
      {documents.length === 0 && <p>What you print appears here.</p>}
      {documents.map((printed, index) => (
        <PrintedPdf
          key={index}
          printed={printed}
          latest={index === documents.length - 1}
        />
      ))}
    </section>
  );
}

function PrintedPdf({
  printed,
  latest,
}: {
  printed: PrintDocument;
  latest: boolean;
}): ReactNode {
  const url = useMemo(
    () => objectUrl(printed.pdf, 'application/pdf'),
    [printed],
  );
  return (
    <>
      <a href={url} target="_blank">
        {printed.name} (PDF)
      </a>
      {latest && (
        <iframe
          title={printed.name}
          src={`${url}#toolbar=0&view=Fit`}
          height={440}
        />
      )}
    </>
  );
}
