import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BusyState} from '@/shared/ui/BusyState';
import {Notice} from '@/shared/ui/Notice';
import type {Label, LabelOptions} from '../model/label';
import type {LabelKit} from '../model/labelKit';
import {useLabelKit} from '../model/useLabelKit';

interface Props {
  labels: readonly Label[];
  options: LabelOptions;
  children: (kit: LabelKit) => ReactNode;
}

/** Shows its children once the fonts of these labels are open. */
export function WithLabelKit({labels, options, children}: Props): ReactNode {
  const {t} = useTranslation();
  const state = useLabelKit(labels, options);

  switch (state.status) {
    case 'loading':
      return <BusyState label={t('label.drawing')} />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          text={t('label.couldNotDraw')}
          action={{label: t('common.tryAgain'), onPress: state.retry}}
        />
      );
    case 'ready':
      return children(state.kit);
  }
}
