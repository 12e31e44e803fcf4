import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useSetting} from '@/entities/settings/model/useSettings';
import {createI18n} from '@/shared/i18n/createI18n';
import {phoneLanguage} from '@/shared/i18n/language';
import {ColorsProvider} from '@/shared/theme/ColorsProvider';

/** Applies the seller's language and theme. */
export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const language = useSetting('language');
  const theme = useSetting('theme');
  const i18n = useMemo(
    () => createI18n(language ?? phoneLanguage()),
    [language],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ColorsProvider choice={theme}>{children}</ColorsProvider>
    </I18nextProvider>
  );
}
