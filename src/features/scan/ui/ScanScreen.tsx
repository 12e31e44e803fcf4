import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '@/shared/device/device';
import {usePermission} from '@/shared/device/usePermission';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {BusyState} from '@/shared/ui/BusyState';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {useScan} from '../model/useScan';
import {Viewfinder} from './Viewfinder';

export function ScanScreen({route: {params}}: ScreenProps<'Scan'>): ReactNode {
  return params ? (
    <SharedImage imagePath={params.imagePath} />
  ) : (
    <CameraOrGallery />
  );
}

function Waiting({label}: {label: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('scan.title')}>
      <BusyState label={label} />
    </Screen>
  );
}

function SharedImage({imagePath}: {imagePath: string}): ReactNode {
  const {t} = useTranslation();
  const {read} = useScan();
  const readOnce = useEffectEvent(() => read(() => Promise.resolve(imagePath)));
  useEffect(() => {
    void readOnce();
  }, []);
  return <Waiting label={t('scan.reading')} />;
}

function CameraOrGallery(): ReactNode {
  const {t} = useTranslation();
  const {permissions, photos} = useDevice();
  const permission = usePermission('camera');
  const {isReading, read} = useScan();
  const [hasCamera, setHasCamera] = useState(true);
  const pick = (): Promise<void> => read(() => photos.pick());

  if (isReading || permission === 'asking') {
    return <Waiting label={t(isReading ? 'scan.reading' : 'scan.starting')} />;
  }
  if (permission === 'granted' && hasCamera) {
    return (
      <Viewfinder
        onCapture={read}
        onPick={pick}
        onUnavailable={() => setHasCamera(false)}
      />
    );
  }
  const obstacle = permission === 'denied' ? 'denied' : 'noCamera';
  return (
    <Screen
      title={t('scan.title')}
      footer={
        <Button
          icon="image-outline"
          label={t('scan.pickInstead')}
          onPress={pick}
        />
      }>
      <EmptyState
        icon="camera-off-outline"
        title={t(`scan.${obstacle}.title`)}
        text={t(`scan.${obstacle}.text`)}>
        {permission === 'denied' && (
          <Button
            kind="soft"
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
