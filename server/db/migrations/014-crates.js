export const up = (db) => db.schema.alterTable('items').addColumn('perCrate', 'integer').execute();
