import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/shared/ui/Notice';
import {crowdedEdges} from '../model/correction';
import type {Correction, SheetLayout} from '../model/sheet';

interface Props {
  sheet: SheetLayout;
  correction: Correction;
}

/** Shows nothing while the correction keeps all ink clear of the edges. */
export function CrowdedEdgesNotice({sheet, correction}: Props): ReactNode {
  const {t} = useTranslation();
  const [edge, ...moreEdges] = crowdedEdges(sheet, correction);
  if (!edge) {
    return null;
  }
  const where = t(`sheets.edge.${moreEdges.length > 0 ? 'several' : edge}`);
  return <Notice tone="doubt" text={t('sheets.crowded', {where})} />;
}
