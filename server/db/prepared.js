class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/**
 * A query that is built once, for hot paths where building costs more than running.
 * `build(db, { name })` gets placeholders, and `run(db, { name: value })` resolves to the rows.
 */
export function prepared(build) {
  const compiledFor = new WeakMap();
  return async function run(db, values) {
    const { adapter } = db.getExecutor();
    if (!compiledFor.has(adapter)) compiledFor.set(adapter, build(db, placeholders).compile());
    const compiled = compiledFor.get(adapter);
    const parameters = compiled.parameters.map((each) =>
      each instanceof Placeholder ? values[each.name] : each,
    );
    return (await db.getExecutor().executeQuery({ ...compiled, parameters })).rows;
  };
}
