/** For a distributor whose device tells neither. */
export const DEFAULT_LOCALE = Object.freeze({ timeZone: 'Asia/Kolkata', currency: 'INR' });

// Runtimes and devices give these zones names that nobody would search for.
const RENAMED_ZONES = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

export const currentZoneName = (name) => RENAMED_ZONES[name] ?? name;
