import Ajv from 'ajv';
import { isDate } from '../../rules/dates.js';
import { readText } from '../../rules/text-fields.js';
import { invalid } from './errors.js';

const DEEPEST_NESTING = 8;

function checkText(field, text, _schema, { parentData, parentDataProperty }) {
  const { value, problem } = readText(field, text.toWellFormed());
  parentData[parentDataProperty] = value;
  checkText.errors = problem ? [{ keyword: 'x-text', message: problem, params: {} }] : null;
  return !problem;
}

function ajvWith(options) {
  return new Ajv({
    useDefaults: true,
    allowUnionTypes: true,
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
const forBodies = ajvWith({ coerceTypes: false });
const forAddresses = ajvWith({ coerceTypes: true });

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

function refuseUnstorable(value, field, depth) {
  if (typeof value === 'string' && value.includes('\0')) {
    throw invalid(field, 'This holds a character that cannot be saved');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth > DEEPEST_NESTING) throw invalid(field, 'This is nested too deeply');
  for (const key in value) refuseUnstorable(value[key], field ?? key, depth + 1);
}

/** PostgreSQL can neither store nor search for NUL, so no route ever sees one. */
export async function screenInput(request) {
  for (const part of [request.params, request.query, request.body]) refuseUnstorable(part, undefined, 0);
}
