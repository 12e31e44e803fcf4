import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';
import {hasDoubts, labelPlace, labelTitle} from '../model/describeLabel';
import type {Label} from '../model/label';
import {labelBadges} from './labelBadges';

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'actions' | 'choice' | 'icon' | 'onPress' | 'onLongPress'
> {
  label: Label;
  copies?: number;
  printed?: boolean;
}

/** A lone badge sits beside a title this short. Otherwise badges go underneath. */
const SHORT_TITLE_LENGTH = 14;

/** A label in a list: who it is for, where it goes and what to know about it. */
export function LabelRow({
  label,
  copies = 1,
  printed = false,
  ...rowProps
}: Props): ReactNode {
  const {t} = useTranslation();
  const title = labelTitle(label);
  const icon =
    label.kind === 'item' ? 'tag-text-outline' : 'package-variant-closed';
  const badges = labelBadges(label, t);
  if (copies > 1) {
    badges.push({label: t('label.copies', {copies}), tone: 'neutral'});
  }
  if (printed) {
    badges.push({label: t('label.printed'), tone: 'success', icon: 'check'});
  }
  const shown = badges.map(badge => <Badge key={badge.label} {...badge} />);
  const beside = shown.length === 1 && title.length <= SHORT_TITLE_LENGTH;

  return (
    <ListRow
      title={title}
      detail={labelPlace(label)}
      icon={icon}
      tone={hasDoubts(label) ? 'doubt' : 'accent'}
      trailing={beside && <View style={styles.beside}>{shown}</View>}
      {...rowProps}>
      {!beside && shown.length > 0 && <View style={styles.under}>{shown}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  beside: {maxWidth: '42%'},
  under: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4},
});
