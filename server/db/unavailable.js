/** The database cannot be reached or cannot take a write just now. Trying again later may work. */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`The database is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

const SQLITE_FAULTS = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;

export const isUnavailable = (error) =>
  error instanceof DatabaseUnavailable || SQLITE_FAULTS.test(error.code);
