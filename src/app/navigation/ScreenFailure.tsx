import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

/** A navigator's `screenLayout`: a screen that throws still has its header and a way on. */
export function guardScreen({children}: {children: ReactNode}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
  );
}

function ScreenFailure({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('app.name')}
      footer={
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      }>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('app.failedTitle')}
        text={t('app.failedText')}
      />
    </Screen>
  );
}
