import type {TFunction} from 'i18next';
import * as yup from 'yup';
import type {GeoPoint} from '../address';
import {findLocation} from '../findLocation';

export function locationText(point: GeoPoint | null): string {
  // A pair is recognised by its decimals, so a round number keeps them too.
  const degrees = (value: number): string =>
    value.toFixed(7).replace(/0{1,5}$/, '');
  return point ? `${degrees(point.lat)}, ${degrees(point.lng)}` : '';
}

export function pointIn(text: string): GeoPoint | null {
  const location = findLocation(text);
  return location.kind === 'found' ? location.point : null;
}

/** A form's rule for a location: empty, a pair, or a maps link that holds one. */
export function locationRule(t: TFunction): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test((text, context) => {
      const {kind} = findLocation(text);
      return (
        kind === 'found' ||
        text.trim() === '' ||
        context.createError({message: t(`address.locationError.${kind}`)})
      );
    });
}
