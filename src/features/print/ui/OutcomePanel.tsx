import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {OpenQuestion} from '@/shared/lib/useQuestion';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import type {Outcome, SentPart} from '../model/usePrintFlow';

/** Neither Android nor a Bluetooth printer says whether anything came out, so the seller is asked. */
export function OutcomePanel({
  question,
}: {
  question: OpenQuestion<SentPart, Outcome> | null;
}): ReactNode {
  const {t} = useTranslation();
  const {labelCount = 0, number = 0, total = 0} = question?.about ?? {};
  const hasNext = number < total;
  const answer = (outcome: Outcome) => () => question?.answer(outcome);

  return (
    <BottomPanel
      visible={question !== null}
      title={
        total > 1
          ? t('print.outcome.sheetTitle', {number, total})
          : t('print.outcome.title', {count: labelCount})
      }>
      <Text color="muted">
        {t(hasNext ? 'print.outcome.oneAtATime' : 'print.outcome.look')}
      </Text>
      <Button
        label={
          hasNext
            ? t('print.outcome.next', {number: number + 1})
            : t('print.outcome.yes')
        }
        onPress={answer('printed')}
      />
      {hasNext && (
        <Button
          kind="soft"
          label={t('print.outcome.stop')}
          onPress={answer('printed-and-stop')}
        />
      )}
      <Button
        kind="soft"
        label={t('print.outcome.no')}
        onPress={answer('not-printed')}
      />
    </BottomPanel>
  );
}
