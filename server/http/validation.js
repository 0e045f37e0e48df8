import Ajv from 'ajv';
import { isDate } from '../../rules/dates.js';
import { readText } from '../../rules/text-fields.js';
import { invalid } from '../base/refusals.js';

const DEEPEST_NESTING = 8;

function checkText(field, text, _schema, { parentData, parentDataProperty }) {
  const { value, problem } = readText(field, text);
  parentData[parentDataProperty] = value;
  checkText.errors = problem ? [{ keyword: 'x-text', message: problem, params: {} }] : null;
  return !problem;
}

function ajvWith(options) {
  return new Ajv({
    useDefaults: true,
    allowUnionTypes: true,
    // Strict mode still refuses a mistaken schema, and the server starts sooner.
    meta: false,
    validateSchema: false,
    // Tidying the generated code costs a third of its compilation, and makes it no faster.
    code: { optimize: false },
    formats: { date: isDate },
    ...options,
  }).addKeyword({
    keyword: 'x-text',
    type: 'string',
    modifying: true,
    validate: checkText,
  });
}

// An address holds only text, but a wrong type in a body is the caller's mistake.
const forBodies = ajvWith({ coerceTypes: false, removeAdditional: 'all' });
// With strict numbers, "Infinity" would be converted and then let past every minimum and maximum.
const forAddresses = ajvWith({ coerceTypes: true, strictNumbers: false });

export const compileValidator = ({ schema, httpPart }) =>
  (httpPart === 'body' ? forBodies : forAddresses).compile(schema);

export function describeInvalid([{ instancePath, keyword, message, params }], part) {
  const path = [...instancePath.split('/').slice(1), params.missingProperty].filter(Boolean);
  const field = path[0] ?? part;
  if (keyword === 'x-text') return invalid(field, message);
  const name = path.join('.') || part;
  if (keyword === 'required') return invalid(field, `${name} is missing`);
  if (keyword === 'enum') return invalid(field, `${name} must be one of ${params.allowedValues.join(', ')}`);
  return invalid(field, `${name} ${message}`);
}

function screen(container, field, depth) {
  if (depth > DEEPEST_NESTING) throw invalid(field, 'This is nested too deeply');
  for (const key of Array.isArray(container) ? container.keys() : Object.keys(container)) {
    const value = container[key];
    if (typeof value === 'object' && value !== null) screen(value, field ?? String(key), depth + 1);
    if (typeof value !== 'string') continue;
    if (value.includes('\0'))
      throw invalid(field ?? String(key), 'This holds a character that cannot be saved');
    if (!value.isWellFormed()) container[key] = value.toWellFormed();
  }
}

/** PostgreSQL can neither store nor search for NUL or half a character, so no route ever sees either. */
export async function screenInput({ params, query, body }) {
  for (const part of [params, query, body]) if (typeof part === 'object' && part) screen(part, undefined, 0);
}

/** Many clients declare JSON on every call, also on those that have no body. */
export function acceptJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done),
  );
}
