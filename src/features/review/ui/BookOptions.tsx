import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  addressLine,
  addressTitle,
} from '@/entities/address/model/describeAddress';
import {Card} from '@/shared/ui/Card';
import {Segmented} from '@/shared/ui/Segmented';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import type {BookChoice} from '../model/useBookChoice';

interface Props {
  choice: BookChoice;
  /** False in the address book itself, where there is nothing to switch off. */
  isOptional: boolean;
}

export function BookOptions({choice, isOptional}: Props): ReactNode {
  const {t} = useTranslation();
  const {twin} = choice;
  const question =
    twin && t('review.inBook', {name: addressTitle(twin.address)});

  return (
    <>
      {isOptional && (
        <SwitchRow
          label={t('review.saveToBook')}
          value={choice.isOn}
          onChange={choice.setOn}
        />
      )}
      {twin && question && (
        <Card>
          <View>
            <Text variant="strong">{question}</Text>
            <Text variant="caption" color="muted">
              {addressLine(twin.address)}
            </Text>
          </View>
          <Segmented
            label={question}
            options={[
              {value: 'update', label: t('review.updateEntry')},
              {value: 'add', label: t('review.keepBoth')},
            ]}
            value={choice.updatesTwin ? 'update' : 'add'}
            onChange={value => choice.setUpdatesTwin(value === 'update')}
          />
        </Card>
      )}
    </>
  );
}
