import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ADDRESS_FIELDS,
  BLANK_ADDRESS_TEXT,
} from '@/entities/address/model/address';
import {cleanField} from '@/entities/address/model/cleanText';
import {useAddressEditor} from '@/entities/address/model/draft/useAddressEditor';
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
import {LogoPicker} from './LogoPicker';

export function FromAddressScreen(): ReactNode {
  const {t} = useTranslation();
  const saveSettings = useSaveSettings();
  const saved = useLabelOptions();
  const editor = useAddressEditor(
    saved.from ? {...saved.from, doubts: []} : undefined,
  );
  const [logo, setLogo] = useState(saved.logo);
  const leave = useLeaveGuard(editor.hasEdits || logo !== saved.logo);

  // The shop's own address has no badge to carry a doubt, so its PIN is kept as typed.
  const {doubts, ...written} = {
    ...editor.address,
    pin: editor.address.pin || cleanField(editor.fields.pin),
  };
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
    if (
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
