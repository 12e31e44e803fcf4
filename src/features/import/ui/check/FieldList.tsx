import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IMPORT_FIELDS,
  isAddressField,
  type ColumnMapping,
  type ImportField,
} from '@/entities/column-mapping/model/columnMapping';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import type {Table} from '../../model/columns/findTable';
import {columnName} from '../importWords';
import {ColumnChoices} from './ColumnChoices';
import {ValueRow} from './ValueRow';

interface Props {
  table: Table;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** Each field beside its columns. Unused details stay folded away. */
export function FieldList(props: Props): ReactNode {
  const {t} = useTranslation();
  const {table, mapping} = props;
  const [showsAll, setShowsAll] = useState(false);
  const [editing, setEditing] = useState<ImportField | null>(null);
  const fields = IMPORT_FIELDS.filter(
    field => showsAll || isAddressField(field) || mapping.main[field]?.length,
  );
  const close = (): void => setEditing(null);
  const namesOf = (columns: number[] = []): string[] =>
    columns.map(index => columnName(table.headers, index, t));

  return (
    <Card flush>
      {fields.map((field, position) => {
        const standIns = namesOf(mapping.standIn[field]).join(', ');
        return (
          <Fragment key={field}>
            {position > 0 && <Divider />}
            <ValueRow
              label={t(`importing.fields.${field}`)}
              value={namesOf(mapping.main[field]).join(' + ')}
              detail={standIns && t('importing.standIn', {columns: standIns})}
              onPress={() => setEditing(field)}
            />
          </Fragment>
        );
      })}
      {fields.length < IMPORT_FIELDS.length && (
        <>
          <Divider />
          <Button
            kind="plain"
            icon="plus"
            label={t('importing.moreFields')}
            onPress={() => setShowsAll(true)}
          />
        </>
      )}
      <BottomPanel
        visible={editing !== null}
        title={editing ? t(`importing.fields.${editing}`) : ''}
        onClose={close}>
        {editing && <ColumnChoices {...props} field={editing} onDone={close} />}
      </BottomPanel>
    </Card>
  );
}
