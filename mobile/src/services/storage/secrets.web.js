// Browsers have no keychain. The server's script-src policy keeps other scripts away from these.
const keyOf = (name) => `milk-orders/${name}`;

export const readSecret = async (name) => JSON.parse(localStorage.getItem(keyOf(name)));

export const writeSecret = async (name, value) => localStorage.setItem(keyOf(name), JSON.stringify(value));

export const removeSecret = async (name) => localStorage.removeItem(keyOf(name));
