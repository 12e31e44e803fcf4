import {useCallback, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import type {QueueRow} from '@/entities/queue/model/queueRow';
import {useBackButton} from '@/shared/navigation/useBackButton';

/** While "moving", a tap says where the chosen rows should go. */
type Mode = 'off' | 'choosing' | 'moving';

export interface Selection {
  mode: Mode;
  ids: ReadonlySet<string>;
  /** In queue order. */
  rows: QueueRow[];
  setMode: (mode: Mode) => void;
  toggle: (id: string) => void;
  toggleAll: () => void;
  end: () => void;
}

export function useSelection(allRows: readonly QueueRow[]): Selection {
  const [mode, setMode] = useState<Mode>('off');
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const rows = allRows.filter(row => ids.has(row.id));

  const toggle = useCallback((id: string) => {
    setMode('choosing');
    setIds(
      last =>
        new Set(
          last.has(id) ? [...last].filter(each => each !== id) : [...last, id],
        ),
    );
  }, []);

  function toggleAll(): void {
    setIds(
      new Set(rows.length === allRows.length ? [] : allRows.map(row => row.id)),
    );
  }

  function end(): void {
    setMode('off');
    setIds(new Set());
  }

  useBackButton(useIsFocused() && mode !== 'off', end);
  return {mode, ids, rows, setMode, toggle, toggleAll, end};
}
