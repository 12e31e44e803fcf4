import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '@/shared/device/device';
import {pause} from '@/shared/lib/pause';
import {useDatabase, useSave} from '@/shared/storage/useSave';
import {useToast} from '@/shared/ui/ToastProvider';
import {
  MAX_BACKUP_MB,
  readBackup,
  writeBackup,
  type Backup,
  type BackupRefusal,
} from './backupFile';

type Problem = BackupRefusal['kind'] | 'too-large' | 'unreadable' | 'unsaved';

interface BackupActions {
  busy: 'saving' | 'reading' | 'restoring' | null;
  problem: Problem | null;
  /** A backup that was read, and now waits for the seller's answer. */
  offered: Backup | null;
  saveFile: () => Promise<void>;
  pickFile: () => Promise<void>;
  restore: (backup: Backup) => Promise<void>;
  decline: () => void;
}

export function useBackup(): BackupActions {
  const {t} = useTranslation();
  const {filePicker} = useDevice();
  const database = useDatabase();
  const save = useSave();
  const toast = useToast();
  const [busy, setBusy] = useState<BackupActions['busy']>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [offered, setOffered] = useState<Backup | null>(null);

  async function attempt(
    doing: BackupActions['busy'],
    work: () => Promise<void>,
  ): Promise<void> {
    setProblem(null);
    setBusy(doing);
    // Lets the busy button draw before the long work starts.
    await pause(0);
    await work().catch(() =>
      setProblem(doing === 'saving' ? 'unsaved' : 'unreadable'),
    );
    setBusy(null);
  }

  async function saveFile(): Promise<void> {
    if (
      (await filePicker.save(writeBackup(database.contents(), new Date()))) ===
      'saved'
    ) {
      toast(t('backup.saved'));
    }
  }

  async function pickFile(): Promise<void> {
    const pick = await filePicker.pick(MAX_BACKUP_MB * 1024 * 1024);
    const result =
      pick.kind === 'picked' ? readBackup(pick.bytes, database.accepts) : pick;
    if (result.kind === 'backup') {
      setOffered(result);
    } else if (result.kind !== 'cancelled') {
      setProblem(result.kind);
    }
  }

  async function restore({contents}: Backup): Promise<void> {
    if (await save(() => database.replaceAll(contents))) {
      toast(t('backup.restored'));
    }
    setOffered(null);
  }

  return {
    busy,
    problem,
    offered,
    saveFile: () => attempt('saving', saveFile),
    pickFile: () => attempt('reading', pickFile),
    restore: backup => attempt('restoring', () => restore(backup)),
    decline: () => setOffered(null),
  };
}
