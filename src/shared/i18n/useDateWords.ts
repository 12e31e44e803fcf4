import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import {useTranslation} from 'react-i18next';

interface DateWords {
  /** "Today", "Yesterday" or "5 January 2027". */
  day: (isoTime: string) => string;
  /** "4:05 pm" */
  time: (isoTime: string) => string;
}

export function useDateWords(): DateWords {
  const {t, i18n} = useTranslation();
  return {
    day(isoTime) {
      const date = dayjs(isoTime);
      if (date.isSame(dayjs(), 'day')) {
        return t('common.today');
      }
      return date.isSame(dayjs().subtract(1, 'day'), 'day')
        ? t('common.yesterday')
        : date.locale(i18n.language).format('D MMMM YYYY');
    },
    time: isoTime => dayjs(isoTime).format('h:mm a'),
  };
}
