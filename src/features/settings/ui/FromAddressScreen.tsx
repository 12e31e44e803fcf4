import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ADDRESS_FIELDS,
  BLANK_ADDRESS_TEXT,
  type Address,
  type AddressText,
} from '@/entities/address/model/address';
import {checkAddress} from '@/entities/address/model/checkAddress';
import {useAddressEditor} from '@/entities/address/model/draft/useAddressEditor';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {AddressFields} from '@/entities/address/ui/AddressFields';
import {
  useLabelOptions,
  useSaveSettings,
} from '@/entities/settings/model/useSettings';
import {SampleLabel} from '@/entities/settings/ui/SampleLabel';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/ToastProvider';
import {LogoPicker} from './LogoPicker';

/** A shop may well have a landline, or leave a field out. */
function withItsDoubts(from: AddressText, pins: PinDirectory): Address {
  const {doubts} = checkAddress(from, pins);
  return {
    ...from,
    doubts: doubts.filter(
      ({reason}) => reason !== 'missing' && reason !== 'not-mobile',
    ),
  };
}

export function FromAddressScreen(): ReactNode {
  const {t} = useTranslation();
  const saveSettings = useSaveSettings();
  const saved = useLabelOptions();
  const pins = usePinDirectory();
  const toast = useToast();
  const editor = useAddressEditor(
    saved.from ? withItsDoubts(saved.from, pins) : undefined,
  );
  const [logo, setLogo] = useState(saved.logo);
  const leave = useLeaveGuard(editor.hasEdits || logo !== saved.logo);

  const {doubts, ...written} = editor.address;
  const from = ADDRESS_FIELDS.some(field => written[field] !== '')
    ? written
    : null;
  const customer = {
    ...BLANK_ADDRESS_TEXT,
    name: t('settings.from.sampleName'),
    line1: t('settings.from.sampleLine'),
    doubts: [],
  };

  async function submit(): Promise<void> {
    const malformed = doubts.find(doubt => doubt.reason === 'malformed');
    if (malformed) {
      // No badge would show it later, and it would print on every label.
      toast(t(`label.check.${malformed.field}`), 'error');
    } else if (
      (from === null || editor.validate()) &&
      (await saveSettings({from, logo}))
    ) {
      leave();
    }
  }

  return (
    <Screen
      title={t('settings.from.title')}
      footer={<Button label={t('common.save')} onPress={submit} />}>
      <Text color="muted">{t('settings.from.hint')}</Text>
      <AddressFields editor={editor} />
      <LogoPicker logo={logo} onChange={setLogo} />
      <SampleLabel
        label={{kind: 'address', snapshot: customer}}
        trying={{from, logo, qrMode: 'off'}}
      />
    </Screen>
  );
}
