import type {ReactNode} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Sheet} from '@/entities/sheet/model/sheet';
import {parseDecimal} from '@/shared/lib/numbers';
import {GAP, MIN_TOUCH} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {TextField} from '@/shared/ui/TextField';
import {Touchable} from '@/shared/ui/Touchable';
import {correctionCode} from '../model/correctionWords';
import {isUnevenlyScaled, type Slip} from '../model/findSlips';
import {
  axisOf,
  LETTERS,
  trueReadings,
  type Letter,
} from '../model/measuringLines';
import type {Measurement} from '../model/useMeasurement';
import {CorrectionCard} from './CorrectionCard';
import {ReadingPicture} from './ReadingPicture';

interface Props {
  sheet: Sheet;
  measurement: Measurement;
}

function slipText({kind, axis, letters}: Slip, t: TFunction): string {
  return t(`alignment.slip.${kind}`, {
    letters: letters.join(t('alignment.and')),
    edge: t(`sheets.edge.${axis.edge}`),
  });
}

export function RulerForm({sheet, measurement}: Props): ReactNode {
  const {t} = useTranslation();
  const {entries, slips, correction, testPages} = measurement;
  const expected = trueReadings(sheet);

  function errorOf(letter: Letter): string | undefined {
    const slip = slips.find(({letters}) => letters.includes(letter));
    const isNumber =
      entries[letter] === '' || !Number.isNaN(parseDecimal(entries[letter]));
    return isNumber ? slip && slipText(slip, t) : t('alignment.notANumber');
  }

  return (
    <>
      <Text color="muted">{t('alignment.rulerText')}</Text>
      {testPages.length > 1 && <TestPageChoice {...measurement} />}
      {LETTERS.map(letter => (
        <Card key={letter} style={styles.reading}>
          <ReadingPicture page={sheet} letter={letter} />
          <TextField
            label={t(`alignment.reading.${axisOf(letter).edge}`, {letter})}
            hint={t('alignment.expected', {mm: expected[letter]})}
            error={errorOf(letter)}
            unit={t('common.mm')}
            keyboardType="decimal-pad"
            value={entries[letter]}
            onChangeText={text => measurement.setEntry(letter, text)}
            style={styles.field}
          />
        </Card>
      ))}
      {correction && (
        <CorrectionCard
          title={t('alignment.workedOut')}
          correction={correction}
        />
      )}
      {correction && isUnevenlyScaled(correction) && (
        <Notice tone="doubt" text={t('alignment.uneven')} />
      )}
    </>
  );
}

/** Readings mean something only together with the correction that their page was printed with. */
function TestPageChoice({
  testPages,
  measuredPage,
  setMeasuredPage,
}: Measurement): ReactNode {
  const {t} = useTranslation();
  return (
    <Card style={styles.pages}>
      <Text variant="strong">{t('alignment.whichPage')}</Text>
      {testPages.map((page, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={page === measuredPage}
          onPress={() => setMeasuredPage(page)}
          style={styles.page}>
          <Icon
            name={page === measuredPage ? 'radiobox-marked' : 'radiobox-blank'}
            color="accent"
          />
          <Text variant="caption" style={styles.field}>
            {correctionCode(page)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: {flexDirection: 'row', alignItems: 'center', padding: GAP},
  field: {flex: 1},
  pages: {gap: 0, paddingBottom: 4},
  page: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
