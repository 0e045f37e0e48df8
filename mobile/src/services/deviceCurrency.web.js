import currencies from 'country-to-currency';
import { currentZoneName } from '@rules/zones';
import { deviceTimeZone } from './deviceFormat';

function zonesOf(region) {
  const locale = new Intl.Locale('und', { region });
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

/** Browsers tell no currency, and many speak US English far from there, so the time zone's country decides. */
export function deviceCurrency() {
  const isHere = (region) => zonesOf(region).map(currentZoneName).includes(deviceTimeZone);
  return currencies[Object.keys(currencies).find(isHere)];
}
