import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '@/shared/device/device';
import {usePermission} from '@/shared/device/usePermission';
import {BusyState} from '@/shared/ui/BusyState';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {useContactIndex} from '../model/useContactIndex';
import {ContactList} from './ContactList';

export function ContactsScreen(): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const permission = usePermission('contacts');

  if (permission === 'granted') {
    return <AllowedContacts />;
  }
  return (
    <Screen title={t('contacts.title')}>
      {permission === 'asking' ? (
        <BusyState label={t('contacts.loading')} />
      ) : (
        <EmptyState
          icon="account-lock-outline"
          title={t('contacts.deniedTitle')}
          text={t('contacts.deniedText')}>
          <Button
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function AllowedContacts(): ReactNode {
  const {t} = useTranslation();
  const state = useContactIndex();

  if (state.status === 'ready' && state.index.length > 0) {
    return <ContactList index={state.index} />;
  }
  return (
    <Screen title={t('contacts.title')}>
      {state.status === 'loading' && (
        <BusyState label={t('contacts.loading')} />
      )}
      {state.status === 'ready' && (
        <EmptyState
          icon="account-outline"
          title={t('contacts.emptyTitle')}
          text={t('contacts.emptyText')}
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('contacts.failedTitle')}
          text={t('contacts.emptyText')}>
          <Button label={t('common.tryAgain')} onPress={state.retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
