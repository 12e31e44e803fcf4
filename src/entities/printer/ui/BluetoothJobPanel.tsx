import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';
import type {Broken, Sending} from '../model/useBluetoothJob';
import {FaultSettingsButton} from './FaultSettingsButton';

/** The progress of a Bluetooth print, and the way on after a fault. */
export function BluetoothJobPanel({
  step,
}: {
  step: Sending | Broken | null;
}): ReactNode {
  const {t} = useTranslation();
  const isBroken = step?.kind === 'broken';
  return (
    <BottomPanel
      visible={step !== null}
      title={
        isBroken
          ? t(`printers.fault.${step.fault}.title`)
          : t('printers.job.title')
      }
      onClose={isBroken ? () => step.resumeAt(null) : undefined}>
      {step?.kind === 'sending' && <Progress {...step} />}
      {isBroken && <WayOn {...step} />}
    </BottomPanel>
  );
}

function Progress({index, total, isStopping, stop}: Sending): ReactNode {
  const {t} = useTranslation();
  const label =
    index === null
      ? t('printers.job.connecting')
      : t('printers.job.progress', {number: index + 1, total});
  return (
    <>
      <ProgressBar
        label={label}
        done={index === null ? 0 : index + 0.5}
        total={total}
      />
      <Button
        kind="soft"
        label={t(isStopping ? 'printers.job.stopping' : 'printers.job.stop')}
        busy={isStopping}
        onPress={stop}
      />
    </>
  );
}

function WayOn({fault, nextIndex, total, resumeAt}: Broken): ReactNode {
  const {t} = useTranslation();
  const hasStarted = nextIndex > 0;
  const canRetry = fault !== 'unsupported' && fault !== 'no-bluetooth';
  return (
    <>
      <Notice tone="danger" text={t(`printers.fault.${fault}.text`)} />
      <Text color="muted">
        {hasStarted
          ? t('printers.job.sentSoFar', {sent: nextIndex, total})
          : t('printers.job.queueKept')}
      </Text>
      <FaultSettingsButton fault={fault} />
      {canRetry && (
        <Button
          label={
            hasStarted
              ? t('printers.job.carryOn', {number: nextIndex + 1})
              : t('common.tryAgain')
          }
          onPress={() => resumeAt(nextIndex)}
        />
      )}
      {hasStarted && (
        <Button
          kind="soft"
          label={t('printers.job.repeat', {number: nextIndex})}
          onPress={() => resumeAt(nextIndex - 1)}
        />
      )}
      <Button
        kind="plain"
        label={t('printers.job.notNow')}
        onPress={() => resumeAt(null)}
      />
    </>
  );
}
