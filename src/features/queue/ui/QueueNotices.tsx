import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasDoubts} from '@/entities/label/model/describeLabel';
import {countLabels, type QueueRow} from '@/entities/queue/model/queueRow';
import {useDeleteRows} from '@/entities/queue/model/useDeleteRows';
import {useEditRows} from '@/entities/queue/model/useEditRows';
import {UnreadDataNotice} from '@/shared/storage/UnreadDataNotice';
import {GAP} from '@/shared/theme/metrics';
import {Notice} from '@/shared/ui/Notice';
import {SectionTitle} from '@/shared/ui/SectionTitle';

/** What stands above the rows: anything to check or clear, and the count. */
export function QueueNotices({rows}: {rows: readonly QueueRow[]}): ReactNode {
  const {t} = useTranslation();
  const editRows = useEditRows();
  const deleteRows = useDeleteRows();
  const doubtful = rows.filter(row => hasDoubts(row.label));
  const printed = rows.filter(row => row.printedAt !== undefined);

  return (
    <View style={styles.notices}>
      <UnreadDataNotice />
      {doubtful.length > 0 && (
        <Notice
          tone="doubt"
          text={t('queue.needsCheck', {count: doubtful.length})}
          action={{label: t('queue.review'), onPress: () => editRows(doubtful)}}
        />
      )}
      {printed.length > 0 && (
        <Notice
          tone="success"
          text={t('queue.alreadyPrinted', {count: countLabels(printed)})}
          action={{label: t('queue.clear'), onPress: () => deleteRows(printed)}}
        />
      )}
      <SectionTitle>
        {t('common.labels', {count: countLabels(rows)})}
      </SectionTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {gap: GAP},
});
