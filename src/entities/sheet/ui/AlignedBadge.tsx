import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/shared/ui/Badge';
import {useIsAligned} from '../model/useSheets';

export function AlignedBadge({sheetId}: {sheetId: string}): ReactNode {
  const {t} = useTranslation();
  return useIsAligned(sheetId) ? (
    <Badge tone="success" icon="check" label={t('sheets.aligned')} />
  ) : (
    <Badge tone="neutral" label={t('sheets.notAligned')} />
  );
}
