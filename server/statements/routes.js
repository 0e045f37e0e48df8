import { statementFileName } from '../../rules/statement.js';
import { invalid } from '../base/refusals.js';
import { arrayOf, date, id, integer, nullable, object, string } from '../http/schemas.js';
import { statementCsv } from './csv.js';
import { readStatement } from './statement.js';

const querystring = object({}, { from: date, to: date, retailerUid: id, distributorUid: id });

const total = { currency: string, orders: integer, amount: integer };

const statementSchema = object({
  totals: arrayOf(object(total)),
  items: arrayOf(
    object({
      itemId: string,
      distributorUid: string,
      name: string,
      unit: string,
      currency: string,
      quantity: integer,
      amount: integer,
    }),
  ),
  parties: arrayOf(object({ uid: string, name: string, area: nullable(string), ...total })),
  stillOpen: integer,
});

async function checkDates({ query: { from, to } }) {
  if (to < from) throw invalid('to', 'The last day cannot be before the first');
}

export function statementRoutes(app, context) {
  app.get('/statement', {
    schema: {
      summary: 'Add up your delivered orders, in all, by item and by the other party',
      querystring,
      response: { 200: statementSchema },
    },
    preHandler: checkDates,
    handler: ({ caller, query }, reply) => readStatement(context, caller, query, () => reply.raw.destroyed),
  });

  app.get('/statement.csv', {
    schema: {
      summary: 'List each line of your delivered orders, for a spreadsheet',
      querystring,
      response: { 200: { description: 'In UTF-8', content: { 'text/csv': { schema: string } } } },
    },
    preHandler: checkDates,
    async handler({ caller, query }, reply) {
      const csv = await statementCsv(context.db, caller, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${statementFileName(query)}"`)
        .send(csv);
    },
  });
}
