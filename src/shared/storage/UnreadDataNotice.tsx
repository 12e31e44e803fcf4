import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../ui/Notice';
import {useDatabase} from './useSave';

/** Shows nothing while all stored data could be read. */
export function UnreadDataNotice(): ReactNode {
  const {t} = useTranslation();
  return (
    useDatabase().hasUnreadData() && (
      <Notice tone="danger" text={t('app.unreadData')} />
    )
  );
}
