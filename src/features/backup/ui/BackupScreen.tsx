import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateWords} from '@/shared/i18n/useDateWords';
import {UnreadDataNotice} from '@/shared/storage/UnreadDataNotice';
import {useDatabase} from '@/shared/storage/useSave';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {MAX_BACKUP_MB} from '../model/backupFile';
import {useBackup} from '../model/useBackup';
import {ContentsList} from './ContentsList';

export function BackupScreen(): ReactNode {
  const {t} = useTranslation();
  const database = useDatabase();
  const dateWords = useDateWords();
  const {busy, problem, offered, saveFile, pickFile, restore, decline} =
    useBackup();

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <Button
          icon="content-save-outline"
          label={t('backup.save')}
          busy={busy === 'saving'}
          onPress={saveFile}
        />
      }>
      {problem ? (
        <Notice
          tone="danger"
          text={t(`backup.problem.${problem}`, {max: MAX_BACKUP_MB})}
        />
      ) : (
        <Text color="muted">{t('backup.why')}</Text>
      )}
      <Card>
        <Text role="heading" variant="heading">
          {t('backup.onThisPhone')}
        </Text>
        <ContentsList contents={database.contents()} />
      </Card>
      <UnreadDataNotice />
      <Button
        kind="soft"
        icon="backup-restore"
        label={t('backup.pick')}
        busy={busy === 'reading'}
        onPress={pickFile}
      />
      <Notice tone="neutral" icon="lock-outline" text={t('backup.private')} />
      <BottomPanel
        visible={offered !== null}
        title={t('backup.restoreTitle')}
        onClose={decline}>
        {offered && (
          <>
            <Text variant="strong">
              {dateWords.day(offered.savedAt)},{' '}
              {dateWords.time(offered.savedAt)}
            </Text>
            <ContentsList contents={offered.contents} />
            <Text color="danger">{t('backup.replaces')}</Text>
            <Button
              kind="danger"
              label={t('backup.restore')}
              busy={busy === 'restoring'}
              onPress={() => restore(offered)}
            />
            <Button kind="soft" label={t('common.cancel')} onPress={decline} />
          </>
        )}
      </BottomPanel>
    </Screen>
  );
}
