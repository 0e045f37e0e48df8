import { getLocales } from 'expo-localization';

export const deviceCurrency = () => getLocales()[0].currencyCode;
