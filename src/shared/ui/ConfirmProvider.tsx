import {useCallback, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createRequiredContext} from '../lib/createRequiredContext';
import {BottomPanel} from './BottomPanel';
import {Button} from './Button';
import {Text} from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Asks in a bottom panel. Closing the panel answers false. */
type Confirm = (question: Question) => Promise<boolean>;

const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('Confirm');
export {useConfirm};

export function ConfirmProvider({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);
  const resolveAnswer = useRef<(confirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(next => {
    resolveAnswer.current?.(false);
    setQuestion(next);
    return new Promise(resolve => {
      resolveAnswer.current = resolve;
    });
  }, []);

  function answer(confirmed: boolean): void {
    setQuestion(null);
    resolveAnswer.current?.(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      <BottomPanel
        visible={question !== null}
        title={question?.title ?? ''}
        onClose={() => answer(false)}>
        {question && (
          <>
            <Text color="muted">{question.message}</Text>
            <Button
              kind={question.destructive ? 'danger' : 'main'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
            <Button
              kind="soft"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
          </>
        )}
      </BottomPanel>
    </ConfirmContext>
  );
}
