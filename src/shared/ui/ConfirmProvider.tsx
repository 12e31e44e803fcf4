import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createRequiredContext} from '../lib/createRequiredContext';
import {useQuestion} from '../lib/useQuestion';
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
  const [open, confirm] = useQuestion<Question, boolean>(false);
  const question = open?.about;

  return (
    <ConfirmContext value={confirm}>
      {children}
      <BottomPanel
        visible={open !== null}
        title={question?.title ?? ''}
        onClose={() => open?.answer(false)}>
        {question && (
          <>
            <Text color="muted">{question.message}</Text>
            <Button
              kind={question.destructive ? 'danger' : 'main'}
              label={question.confirmLabel}
              onPress={() => open.answer(true)}
            />
            <Button
              kind="soft"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => open.answer(false)}
            />
          </>
        )}
      </BottomPanel>
    </ConfirmContext>
  );
}
