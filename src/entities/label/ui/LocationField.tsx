import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  locationText,
  pointIn,
} from '@/entities/address/model/draft/locationText';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {SideBySide} from '@/shared/ui/SideBySide';
import {pointUrl} from '../model/mapUrl';
import {MapCodePanel} from './MapCodePanel';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Where the map QR leads while there is no location. */
  fallbackUrl?: string | null;
}

/** A location that can be typed, pasted as a link, removed, and tried as a QR. */
export function LocationField<Values extends FieldValues>({
  fallbackUrl = null,
  ...fieldProps
}: Props<Values>): ReactNode {
  const {t} = useTranslation();
  const {field} = useController(fieldProps);
  const [showsCode, setShowsCode] = useState(false);
  const text: string = field.value;
  const point = pointIn(text);
  const url = point ? pointUrl(point) : fallbackUrl;

  return (
    <>
      <FormField
        {...fieldProps}
        placeholder={t('address.locationPlaceholder')}
        hint={
          point
            ? t('label.mapCodeLeadsTo', {point: locationText(point)})
            : undefined
        }
        autoCapitalize="none"
      />
      <SideBySide>
        <Button
          kind="soft"
          icon="qrcode"
          label={t('label.showMapCode')}
          disabled={url === null}
          onPress={() => setShowsCode(true)}
        />
        {text !== '' && (
          <Button
            kind="soft"
            icon="map-marker-off-outline"
            label={t('label.removeLocation')}
            onPress={() => field.onChange('')}
          />
        )}
      </SideBySide>
      <MapCodePanel
        url={showsCode ? url : null}
        onClose={() => setShowsCode(false)}
      />
    </>
  );
}
