import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER, MIN_TOUCH} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {BUILT_IN_GROUPS, type SheetGroup} from '../model/builtInSheets';
import {cellCount} from '../model/cells';
import type {Sheet} from '../model/sheet';
import {isStickerSized} from '../model/stickerSize';
import {useCustomSheets} from '../model/useSheets';
import {SheetRow, type SheetChoice} from './SheetRow';

const SECTIONS = ['custom', 'labels', 'stickers', 'wholePage'] as const;

function sectionOf(sheet: Sheet): (typeof SECTIONS)[number] {
  if (!sheet.builtIn) {
    return 'custom';
  }
  if (cellCount(sheet) === 1) {
    return 'wholePage';
  }
  return isStickerSized(sheet.labelWmm, sheet.labelHmm) ? 'stickers' : 'labels';
}

/** Every sheet, the seller's own first. It does not scroll by itself. */
export function SheetList(choice: SheetChoice): ReactNode {
  const {t} = useTranslation();
  const customGroups = useCustomSheets().map(usual => ({
    usual,
    otherMakes: [],
  }));
  const allGroups = [...customGroups, ...BUILT_IN_GROUPS];
  const sections = SECTIONS.map(name => ({
    name,
    groups: allGroups.filter(({usual}) => sectionOf(usual) === name),
  })).filter(({groups}) => groups.length > 0);

  return (
    <View style={styles.list}>
      {sections.map(({name, groups}) => (
        <Fragment key={name}>
          <SectionTitle>{t(`sheets.section.${name}`)}</SectionTitle>
          {groups.map(group => (
            <GroupCard key={group.usual.id} {...group} {...choice} />
          ))}
        </Fragment>
      ))}
    </View>
  );
}

function GroupCard({
  usual,
  otherMakes,
  ...choice
}: SheetGroup & SheetChoice): ReactNode {
  const {t} = useTranslation();
  const [open, setOpen] = useState(
    otherMakes.some(({id}) => id === choice.selectedId),
  );
  return (
    <Card flush>
      <SheetRow sheet={usual} {...choice} />
      {otherMakes.length > 0 && (
        <>
          <Divider />
          <Touchable
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.more}>
            <Text variant="label" color="accent" style={styles.moreLabel}>
              {t('sheets.otherMakes', {
                count: otherMakes.length,
                labels: cellCount(usual),
              })}
            </Text>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} color="accent" />
          </Touchable>
        </>
      )}
      {open &&
        otherMakes.map(sheet => (
          <SheetRow key={sheet.id} sheet={sheet} {...choice} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: GAP},
  more: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + 4,
    paddingRight: GAP,
  },
  moreLabel: {flex: 1},
});
