import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {LabelOptions} from '@/entities/label/model/label';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {useSave} from '@/shared/storage/useSave';
import type {Settings, SettingValues} from './settingsStore';

export const [SettingsContext, useSettings] =
  createRequiredContext<Settings>('Settings');

export function useSetting<Name extends keyof SettingValues>(
  name: Name,
): SettingValues[Name] {
  return useStore(useSettings().store, values => values[name]);
}

/** Saves settings as a commit of their own, and tells whether that worked. */
export function useSaveSettings(): (
  changes: Partial<SettingValues>,
) => Promise<boolean> {
  const settings = useSettings();
  const save = useSave();
  return changes => save(() => settings.update(changes));
}

/** The same object until one of the options changes. */
export function useLabelOptions(): LabelOptions {
  return useStore(
    useSettings().store,
    useShallow(
      ({from, logo, qrMode, shopLocation, itemTextPt, itemTextPos}) => ({
        from,
        logo,
        qrMode,
        shopLocation,
        itemTextPt,
        itemTextPos,
      }),
    ),
  );
}
