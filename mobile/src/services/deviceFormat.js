import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars, getLocales } from 'expo-localization';
import { dateLabel, fromLocalTime, nearDayName } from '@rules/dates';
import { formatMoney } from '@rules/money';
import { currentZoneName } from '@rules/zones';

const [locale] = getLocales();

export const deviceRegion = locale.regionCode;

export const deviceTimeZone = currentZoneName(getCalendars()[0].timeZone);

export const decimalMark = locale.decimalSeparator ?? '.';

/** An amount in the distributor's currency, written as this device writes numbers. */
export const money = (minorUnits, currency) => formatMoney(minorUnits, currency, locale.languageTag);

const numberFormat = new Intl.NumberFormat(locale.languageTag);

/** A count with its digits grouped, as this device writes numbers. */
export const wholeNumber = (count) => numberFormat.format(count);

/** "today, 09:12" or "Thu 7 Jan, 09:12", in this device's zone. */
export function momentLabel(instant, now) {
  const date = fromLocalTime(instant);
  const day = nearDayName(date, fromLocalTime(now))?.toLowerCase() ?? dateLabel(date);
  return `${day}, ${lightFormat(instant, 'HH:mm')}`;
}
