import {
  arrayOf,
  date,
  id,
  idParams,
  noContent,
  object,
  pageOf,
  pageQuery,
  string,
} from '../http/schemas.js';
import { orderSchema } from '../orders/fields.js';
import { warnings } from '../standing-orders/schemas.js';
import { addHoliday, changeHoliday, listHolidays, takeBackHoliday } from './holidays.js';

const dates = { from: date, to: { ...date, description: 'The last day, which is included' } };

const holidaySchema = object({ id: string, retailerUid: string, from: string, to: string });

const savedSchema = object({
  ...holidaySchema.properties,
  orders: arrayOf(orderSchema, { description: "The shop's orders, from today on" }),
  warnings,
});

const config = { access: 'retailer' };

export function holidayRoutes(app, context) {
  app.get('/holidays', {
    schema: {
      summary: "List your holidays that are not over, or your connected shops'",
      querystring: pageQuery({ retailerUid: id, date }),
      response: { 200: pageOf(holidaySchema) },
    },
    handler: ({ caller, query }) => listHolidays(context, caller, query),
  });

  app.post('/holidays', {
    config,
    schema: {
      summary: 'Stop every standing order on some dates, and cancel their pending orders',
      body: object(dates),
      response: { 201: savedSchema },
    },
    handler: async ({ caller, body, write }, reply) =>
      reply.code(201).send(await write((tx) => addHoliday(tx, caller, body))),
  });

  app.patch('/holidays/:id', {
    config,
    schema: {
      summary: "Change a holiday's dates",
      params: idParams,
      body: object({}, dates),
      response: { 200: savedSchema },
    },
    handler: ({ caller, params, body, write }) => write((tx) => changeHoliday(tx, caller, params.id, body)),
  });

  app.delete('/holidays/:id', {
    config,
    schema: { summary: 'Take a holiday back', params: idParams, response: { 204: noContent } },
    async handler({ caller, params, write }, reply) {
      await write((tx) => takeBackHoliday(tx, caller, params.id));
      return reply.code(204).send();
    },
  });
}
