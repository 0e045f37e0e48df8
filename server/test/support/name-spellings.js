/** Each name, and what people type to find it and none of the others. */
export const NAME_SEARCHES = {
  'ताज़ा दूध भंडार': ['ताजा दूध', 'ता\u095bा दूध', 'दूध भण्डार'],
  'ताजा मेवा भण्डार': ['ताज़ा मेवा', 'मेवा भंडार', 'मेवा भण'],
  'गाँधी स्टोर्स': ['गांधी', 'गान्धी'],
  'D’Souza Bakers': ["D'Souza", 'dsouza', 'd souza', 'D´Souza'],
  "Maria's Café": ['maria’s', 'marias cafe'],
  'S. K. Traders': ['sk traders', 's k traders', 'S.K.Traders', 'sktraders'],
  'MG Stores': ['m.g. stores', 'M. G. Stores'],
  'एस. के. किराणा': ['एसके', 'एस के किराणा'],
  'Milk-Way 1.5': ['milkway', 'milk way', '1.5'],
  'Patels Kirana 15': ['patel 15'],
};

/** `[name, search]` pairs. */
export const namesAndSearches = Object.entries(NAME_SEARCHES).flatMap(([name, searches]) =>
  searches.map((search) => [name, search]),
);
