// Preloaded into a command, this replaces Date by one that starts at MOVED_TO, as an outside test rig would.
const offset = Date.parse(process.env.MOVED_TO) - Date.now();

globalThis.Date = class MovedDate extends Date {
  constructor(...parts) {
    super(...(parts.length > 0 ? parts : [MovedDate.now()]));
  }

  static now() {
    return super.now() + offset;
  }
};
