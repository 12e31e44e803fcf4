import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/shared/ui/ListRow';
import type {Printer} from '../model/printer';

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'actions' | 'choice' | 'trailing' | 'onPress'
> {
  printer: Printer;
}

export function PrinterRow({
  printer: {name, kind, roll},
  ...rowProps
}: Props): ReactNode {
  const {t} = useTranslation();
  const rollSize = t('sheets.size', {
    width: roll.widthMm,
    height: roll.heightMm,
  });
  const paper = t(`printers.kind.${kind}`);
  return (
    <ListRow
      icon="printer-pos-outline"
      title={name}
      detail={kind === 'labelRoll' ? `${paper} · ${rollSize}` : paper}
      {...rowProps}
    />
  );
}
