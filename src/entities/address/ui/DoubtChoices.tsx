import type {ReactNode} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatPhone} from '@/shared/lib/format';
import {useColors} from '@/shared/theme/ColorsProvider';
import {GAP, MIN_TOUCH, RADIUS} from '@/shared/theme/metrics';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {Doubt} from '../model/address';
import {pinPlace} from '../model/describeAddress';
import type {AddressEditor} from '../model/draft/useAddressEditor';
import type {PinDirectory} from '../model/pinDirectory';
import {usePinDirectory} from '../model/pinDirectoryContext';

interface Props {
  doubt: Doubt;
  editor: AddressEditor;
}

interface Choice {
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A pasted price list can hold hundreds of numbers. */
const MOST_CANDIDATES = 8;

function choicesFor(
  {doubt, editor}: Props,
  pins: PinDirectory,
  t: TFunction,
): Choice[] {
  const {field, reason, candidates} = doubt;
  const picks = candidates.map(candidate => ({
    title: field === 'phone' ? formatPhone(candidate) : candidate,
    detail:
      field === 'pin'
        ? pinPlace(pins.find(candidate)) || t('address.unknownPin')
        : undefined,
    onPress: () => editor.choose(field, candidate),
  }));
  if (picks.length > 1) {
    return picks.slice(0, MOST_CANDIDATES);
  }
  const confirm = {
    title: t(
      editor.address[field] ? 'address.thisIsRight' : 'address.leaveBlank',
    ),
    onPress: () => editor.confirm(doubt),
  };
  if (reason === 'unsure' && editor.address[field] === '') {
    return [...picks, confirm];
  }
  const replacePlace = {
    title: t('address.usePlace', {place: pins.find(editor.address.pin)?.place}),
    onPress: editor.takePlaceFromPin,
  };
  const isElsewhere = reason === 'other-state' || reason === 'other-town';
  return isElsewhere ? [confirm, replacePlace] : [confirm];
}

function reasonText(
  {field, reason, candidates}: Doubt,
  pins: PinDirectory,
  t: TFunction,
): string {
  const [written = ''] = candidates;
  switch (reason) {
    case 'missing':
      return t(`address.doubt.missing.${field}`);
    case 'several':
    case 'malformed':
      return t(`address.doubt.${reason}.${field === 'pin' ? 'pin' : 'phone'}`, {
        written,
      });
    default:
      return t(`address.doubt.${reason}`, {
        place: pinPlace(pins.find(written)),
      });
  }
}

/** Why a field is in doubt, and the one-tap ways to settle it. */
export function DoubtChoices(props: Props): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const pins = usePinDirectory();
  const look = {backgroundColor: colors.card, borderColor: colors.doubtLine};

  return (
    <View style={styles.doubt}>
      <View style={styles.reason}>
        <Icon name="alert-outline" size={20} color="doubt" />
        <Text
          role="alert"
          variant="label"
          color="doubt"
          style={styles.reasonText}>
          {reasonText(props.doubt, pins, t)}
        </Text>
      </View>
      <View style={styles.choices}>
        {choicesFor(props, pins, t).map(({title, detail, onPress}) => (
          <Touchable
            key={title}
            onPress={onPress}
            style={[styles.choice, look]}>
            <Text variant="strong" centered={!detail}>
              {title}
            </Text>
            {!!detail && (
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  doubt: {gap: 8, padding: 10},
  reason: {flexDirection: 'row', gap: 8, paddingHorizontal: 4},
  reasonText: {flex: 1, fontSize: 15, lineHeight: 23},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MIN_TOUCH,
    justifyContent: 'center',
    paddingHorizontal: GAP,
    paddingVertical: 4,
    borderRadius: RADIUS.field - 2,
    borderWidth: 1,
  },
});
