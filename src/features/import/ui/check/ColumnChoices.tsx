import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cleanField} from '@/entities/address/model/cleanText';
import {
  chooseColumn,
  clearField,
  joinsColumns,
  type ColumnMapping,
  type ImportField,
} from '@/entities/column-mapping/model/columnMapping';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {sampleOf} from '../../model/columns/describeColumns';
import type {Table} from '../../model/columns/findTable';
import {columnLetter, columnName} from '../importWords';
import {ChoiceRow} from './ChoiceRow';

interface Props {
  field: ImportField;
  table: Table;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onDone: () => void;
}

const EXAMPLE_CELLS = 3;
const FIELDS_WITH_HINT = ['orderRef', 'total', 'advance', 'note'] as const;

/** An export can have eighty columns, so the chosen come first and the empty last. */
function listColumns(
  table: Table,
  chosen: number[],
): {index: number; examples: string}[] {
  const columns = table.headers.map((_, index) => {
    const cells = [...new Set(sampleOf(table, index))].slice(0, EXAMPLE_CELLS);
    return {index, examples: cells.map(cleanField).join(' · ')};
  });
  return columns
    .filter(({index, examples}) => examples || table.headers[index])
    .sort(
      (a, b) =>
        Number(chosen.includes(b.index)) - Number(chosen.includes(a.index)) ||
        Number(a.examples === '') - Number(b.examples === '') ||
        a.index - b.index,
    );
}

export function ColumnChoices({
  field,
  table,
  mapping,
  onChange,
  onDone,
}: Props): ReactNode {
  const {t} = useTranslation();
  const chosen = mapping.main[field] ?? [];
  // Listed once, so that a row does not jump away when it is ticked.
  const [columns] = useState(() => listColumns(table, chosen));
  const joins = joinsColumns(field);
  const role = joins ? 'checkbox' : 'radio';
  const hint =
    FIELDS_WITH_HINT.find(each => each === field) ??
    (joins ? 'several' : 'one');

  function choose(index: number): void {
    onChange(chooseColumn(mapping, field, index));
    if (!joins) {
      onDone();
    }
  }

  function clear(): void {
    onChange(clearField(mapping, field));
    onDone();
  }

  return (
    <>
      <View style={styles.top}>
        <Text variant="caption" color="muted" style={styles.hint}>
          {t(`importing.hints.${hint}`)}
        </Text>
        {joins && (
          <Button kind="soft" label={t('common.done')} onPress={onDone} />
        )}
      </View>
      <View>
        <ChoiceRow
          role={role}
          checked={chosen.length === 0}
          title={t('importing.noColumn')}
          onPress={clear}
        />
        {columns.map(({index, examples}) => (
          <ChoiceRow
            key={index}
            role={role}
            checked={chosen.includes(index)}
            title={columnName(table.headers, index, t)}
            detail={examples || t('importing.emptyColumn')}
            aside={table.headers[index] && columnLetter(index)}
            onPress={() => choose(index)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: {flexDirection: 'row', alignItems: 'center', gap: GAP, marginTop: -8},
  hint: {flex: 1},
});
