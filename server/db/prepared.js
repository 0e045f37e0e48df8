class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/** Remembers what `build(db)` gives, for each open database. */
export function builtOnce(build) {
  const builtFor = new WeakMap();
  return (db) => {
    const { adapter } = db.getExecutor();
    if (!builtFor.has(adapter)) builtFor.set(adapter, build(db));
    return builtFor.get(adapter);
  };
}

/**
 * A query that is built once, for hot paths where building costs more than running.
 * `build(db, { name })` gets placeholders, and `run(db, { name: value })` resolves to the rows.
 */
export function prepared(build) {
  const compiledFor = builtOnce((db) => build(db, placeholders).compile());
  return async function run(db, values) {
    const compiled = compiledFor(db);
    const parameters = compiled.parameters.map((each) =>
      each instanceof Placeholder ? values[each.name] : each,
    );
    return (await db.getExecutor().executeQuery({ ...compiled, parameters })).rows;
  };
}
