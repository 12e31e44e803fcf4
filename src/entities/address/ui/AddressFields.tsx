import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type KeyboardTypeOptions,
  type TextInputInstance,
} from 'react-native';
import {useColors} from '@/shared/theme/ColorsProvider';
import {RADIUS} from '@/shared/theme/metrics';
import {SideBySide} from '@/shared/ui/SideBySide';
import {TextField} from '@/shared/ui/TextField';
import {ADDRESS_FIELDS, type AddressText} from '../model/address';
import {pinPlace} from '../model/describeAddress';
import {
  MAX_FIELD_LENGTH,
  type AddressEditor,
} from '../model/draft/useAddressEditor';
import {usePinDirectory} from '../model/pinDirectoryContext';
import {DoubtChoices} from './DoubtChoices';

interface Props {
  editor: AddressEditor;
  onFieldLayout?: (field: keyof AddressText, topDp: number) => void;
}

const KEYBOARDS: Partial<Record<keyof AddressText, KeyboardTypeOptions>> = {
  pin: 'number-pad',
  phone: 'phone-pad',
};

/** The fields of an address, each with its doubt under it. */
export function AddressFields({editor, onFieldLayout}: Props): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const pins = usePinDirectory();
  const inputs = useRef<
    Partial<Record<keyof AddressText, TextInputInstance | null>>
  >({});
  const {error} = editor;
  const fieldInError = error?.field;

  useEffect(() => {
    if (fieldInError) {
      inputs.current[fieldInError]?.focus();
    }
  }, [fieldInError]);

  function renderField(field: keyof AddressText, hint?: string): ReactNode {
    const doubt = editor.doubts.find(each => each.field === field);
    const next = ADDRESS_FIELDS[ADDRESS_FIELDS.indexOf(field) + 1];
    return (
      <View
        onLayout={event => onFieldLayout?.(field, event.nativeEvent.layout.y)}
        style={[styles.field, doubt && {backgroundColor: colors.doubtFill}]}>
        <TextField
          ref={input => {
            inputs.current[field] = input;
          }}
          label={t(`address.field.${field}`)}
          value={editor.fields[field]}
          onChangeText={text => editor.setField(field, text)}
          inDoubt={doubt !== undefined}
          hint={doubt ? undefined : hint}
          error={
            error?.field === field
              ? t(`address.error.${error.kind}`, {max: MAX_FIELD_LENGTH})
              : undefined
          }
          wraps={!KEYBOARDS[field]}
          keyboardType={KEYBOARDS[field]}
          autoCapitalize="words"
          enterKeyHint={next ? 'next' : 'done'}
          onSubmitEditing={() => next && inputs.current[next]?.focus()}
        />
        {doubt && <DoubtChoices doubt={doubt} editor={editor} />}
      </View>
    );
  }

  return (
    <>
      {renderField('name')}
      {renderField('line1')}
      {renderField('line2')}
      <SideBySide>
        {renderField('city')}
        {renderField('state')}
      </SideBySide>
      {renderField('pin', pinPlace(pins.find(editor.address.pin)))}
      {renderField('phone')}
    </>
  );
}

const styles = StyleSheet.create({
  field: {borderRadius: RADIUS.field},
});
