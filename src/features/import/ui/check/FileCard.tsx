import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER} from '@/shared/theme/metrics';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {Action} from '@/shared/ui/Touchable';
import type {ImportPlan} from '../../model/importStep';
import type {OrderTab} from '../../model/openOrderFile';
import {ChoiceRow} from './ChoiceRow';
import {ValueRow} from './ValueRow';

interface TabProps {
  plan: ImportPlan;
  onChooseTab: (tab: OrderTab) => void;
}

interface Props extends TabProps {
  onChooseFile: Action;
}

export function FileCard({plan, onChooseFile, onChooseTab}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Card flush>
      <View style={styles.file}>
        <Icon name="file-table-outline" color="accent" />
        <Text
          variant="strong"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}>
          {plan.fileName}
        </Text>
        <IconButton
          icon="folder-open-outline"
          label={t('importing.chooseAnother')}
          onPress={onChooseFile}
        />
      </View>
      {plan.tabs.length > 1 && (
        <TabChooser plan={plan} onChooseTab={onChooseTab} />
      )}
    </Card>
  );
}

function TabChooser({plan, onChooseTab}: TabProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Divider />
      <ValueRow
        label={t('importing.tab')}
        value={plan.tab.table.tabName}
        onPress={() => setIsOpen(true)}
      />
      <BottomPanel
        visible={isOpen}
        title={t('importing.whichTab')}
        onClose={() => setIsOpen(false)}>
        <View>
          {plan.tabs.map(tab => (
            <ChoiceRow
              key={tab.table.tabName}
              role="radio"
              checked={tab === plan.tab}
              title={tab.table.tabName}
              detail={t('importing.rows', {count: tab.table.rows.length})}
              onPress={() => {
                setIsOpen(false);
                onChooseTab(tab);
              }}
            />
          ))}
        </View>
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: GUTTER,
  },
  name: {flex: 1},
});
