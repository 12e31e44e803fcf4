import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  centredMargins,
  fitsPage,
  type Measure,
} from '@/entities/sheet/model/layoutRules';
import {PAPERS} from '@/entities/sheet/model/sheet';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Screen} from '@/shared/ui/Screen';
import {Segmented} from '@/shared/ui/Segmented';
import {SideBySide} from '@/shared/ui/SideBySide';
import {useSheetEditor} from '../model/useSheetEditor';
import {LayoutCard} from './LayoutCard';

export function SheetEditorScreen({
  route,
}: ScreenProps<'SheetEditor'>): ReactNode {
  const {t} = useTranslation();
  const {form, layout, paper, choosePaper, setMeasures, submit} =
    useSheetEditor(route.params);
  const [focused, setFocused] = useState<Measure | null>(null);

  function renderPair(...measures: [Measure, Measure]): ReactNode {
    return (
      <SideBySide>
        {measures.map(measure => {
          const isCount = measure === 'cols' || measure === 'rows';
          return (
            <FormField
              key={measure}
              control={form.control}
              name={measure}
              label={t(`sheetEditor.measure.${measure}`)}
              unit={isCount ? undefined : t('common.mm')}
              keyboardType={isCount ? 'number-pad' : 'decimal-pad'}
              selectTextOnFocus
              onFocus={() => setFocused(measure)}
            />
          );
        })}
      </SideBySide>
    );
  }

  return (
    <Screen
      title={t(
        route.params?.sheetId
          ? 'sheetEditor.editTitle'
          : 'sheetEditor.newTitle',
      )}
      pinned={<LayoutCard layout={layout} focused={focused} />}
      footer={
        <Button
          label={t('sheetEditor.save')}
          disabled={layout !== null && !fitsPage(layout)}
          onPress={submit}
        />
      }>
      <FormField
        control={form.control}
        name="name"
        label={t('sheetEditor.name')}
        onFocus={() => setFocused(null)}
      />
      <Segmented
        label={t('sheetEditor.paper')}
        options={PAPERS.map(value => ({
          value,
          label:
            value === 'custom'
              ? t('sheetEditor.otherPaper')
              : t(`sheets.paper.${value}`),
        }))}
        value={paper}
        onChange={choosePaper}
      />
      {paper === 'custom' && renderPair('pageWmm', 'pageHmm')}
      {renderPair('cols', 'rows')}
      {renderPair('labelWmm', 'labelHmm')}
      {renderPair('gapXmm', 'gapYmm')}
      {renderPair('marginLeftMm', 'marginTopMm')}
      <Button
        kind="soft"
        icon="image-filter-center-focus"
        label={t('sheetEditor.centre')}
        disabled={layout === null}
        onPress={() => layout && setMeasures(centredMargins(layout))}
      />
    </Screen>
  );
}
