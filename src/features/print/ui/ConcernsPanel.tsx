import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {labelTitle} from '@/entities/label/model/describeLabel';
import type {QueueRow} from '@/entities/queue/model/queueRow';
import {useEditRows} from '@/entities/queue/model/useEditRows';
import type {OpenQuestion} from '@/shared/lib/useQuestion';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import type {Concern} from '../model/concerns';

interface Props {
  question: OpenQuestion<Concern[], boolean> | null;
  /** Shows a row's label large, with what is wrong and a way to edit it. */
  onShow: (row: QueueRow) => void;
}

const MOST_NAMED = 3;

/** What needs a look before printing. Each line leads to where it is mended. */
export function ConcernsPanel({question, onShow}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const editRows = useEditRows();

  function mend(concern: Concern): void {
    question?.answer(false);
    if ('screen' in concern) {
      navigation.navigate(concern.screen);
    } else if (concern.kind === 'doubts' || concern.kind === 'cod-unanswered') {
      editRows(concern.rows);
    } else if (concern.rows[0]) {
      onShow(concern.rows[0]);
    }
  }

  function wordsOf(concern: Concern): {title: string; detail?: string} {
    if ('screen' in concern) {
      return {title: t(`print.concern.${concern.kind}`)};
    }
    const names = concern.rows
      .slice(0, MOST_NAMED)
      .map(row => labelTitle(row.label));
    return {
      title: t(`print.concern.${concern.kind}`, {count: concern.rows.length}),
      detail: names.join(', ') + (concern.rows.length > MOST_NAMED ? '…' : ''),
    };
  }

  return (
    <BottomPanel
      visible={question !== null}
      title={t('print.concernsTitle')}
      onClose={() => question?.answer(false)}>
      {question?.about.map(concern => (
        <Card key={concern.kind} flush>
          <ListRow
            icon="alert-outline"
            tone="doubt"
            {...wordsOf(concern)}
            onPress={() => mend(concern)}
          />
        </Card>
      ))}
      <Button
        label={t('print.anyway')}
        onPress={() => question?.answer(true)}
      />
    </BottomPanel>
  );
}
