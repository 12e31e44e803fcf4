import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_MESSAGE_LENGTH} from '@/entities/address/model/split/message';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Screen, screenContent} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {TextBox} from '@/shared/ui/TextBox';
import {usePaste} from '../model/usePaste';
import {SeveralAddressesPanel} from './SeveralAddressesPanel';

export function PasteScreen({route}: ScreenProps<'Paste'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const paste = usePaste(route.params);
  const {history, problem} = paste;

  return (
    <Screen
      fixed
      title={t('paste.title')}
      actions={[
        {
          icon: 'undo',
          label: t('paste.undo'),
          disabled: history.past.length === 0,
          onPress: paste.undo,
        },
        {
          icon: 'redo',
          label: t('paste.redo'),
          disabled: history.future.length === 0,
          onPress: paste.redo,
        },
      ]}
      footer={
        history.text.trim() === '' ? (
          <Button
            icon="content-paste"
            label={t('paste.fromClipboard')}
            onPress={paste.pasteAndParse}
          />
        ) : (
          <Button
            icon="auto-fix"
            label={t('paste.parse')}
            onPress={paste.parse}
          />
        )
      }>
      <View style={screenContent}>
        <TextBox
          label={t('paste.message')}
          placeholder={t('paste.placeholder')}
          value={history.text}
          onChangeText={paste.setText}
        />
        {problem ? (
          <Notice
            tone="danger"
            action={
              problem.startsWith('scan')
                ? {
                    label: t('paste.scanAgain'),
                    onPress: () => navigation.replace('Scan'),
                  }
                : undefined
            }
            text={t(`paste.problem.${problem}`, {
              max: MAX_MESSAGE_LENGTH,
            })}
          />
        ) : (
          <Hint isScanned={route.params?.source === 'scan'} />
        )}
      </View>
      <SeveralAddressesPanel
        texts={paste.several}
        onReviewEach={paste.review}
        onTreatAsOne={() => paste.review([history.text])}
        onClose={paste.dismissSeveral}
      />
    </Screen>
  );
}

function Hint({isScanned}: {isScanned: boolean}): ReactNode {
  const {t} = useTranslation();
  return isScanned ? (
    <Notice tone="doubt" text={t('paste.scanHint')} />
  ) : (
    <Text variant="caption" color="muted" centered>
      {t('paste.hint')}
    </Text>
  );
}
