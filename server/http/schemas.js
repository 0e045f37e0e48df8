import { LIMITS } from '../../rules/limits.js';
import { TEXT_FIELDS } from '../../rules/text-fields.js';

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const id = { type: 'string', minLength: 1, maxLength: 64 };
export const uuid = { type: 'string', pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' };
export const date = { type: 'string', format: 'date' };
export const noContent = { type: 'null', description: 'Done' };

export const oneOf = (values) => ({ type: 'string', enum: values });

export const nullable = (schema) => ({ ...schema, type: [schema.type, 'null'] });

export const arrayOf = (items, limits) => ({ type: 'array', items, ...limits });

export const object = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

/** One of the rules' TEXT_FIELDS, which handlers receive trimmed. */
export const text = (field) => ({
  type: 'string',
  'x-text': field,
  description: `At most ${TEXT_FIELDS[field].max} characters, once trimmed`,
});

export const idParams = object({ id });

export const pageQuery = (filters = {}) =>
  object(
    {},
    {
      limit: { type: 'integer', minimum: 1, maximum: LIMITS.pageSize, default: 50 },
      cursor: { type: 'string', maxLength: 4096 },
      ...filters,
    },
  );

export const pageOf = (row) => object({ data: arrayOf(row), next: nullable(string) });
