import { ArraySchema, ObjectSchema, type Schema, type SchemaDescription } from 'yup';

type Check = (value: unknown) => boolean;
type Rule = SchemaDescription['tests'][number];

function size(value: unknown): number {
  return typeof value === 'number' ? value : (value as string | unknown[]).length;
}

function compileRule({ name, params = {} }: Rule, schema: Schema): Check {
  const { min, max, regex } = params;
  if (name === 'min' && typeof min === 'number') {
    return value => size(value) >= min;
  }
  if (name === 'max' && typeof max === 'number') {
    return value => size(value) <= max;
  }
  if (name === 'matches') {
    return value => (regex as RegExp).test(value as string);
  }
  if (name === 'string_case') {
    return value => value === (value as string).toLowerCase();
  }
  if (name === 'trim') {
    return value => value === (value as string).trim();
  }
  if (name === 'noUnknown' && schema instanceof ObjectSchema) {
    return value => Object.keys(value as object).every(key => Object.hasOwn(schema.fields, key));
  }
  if (name === 'required') {
    return value => value !== '';
  }
  if (name === 'integer') {
    return Number.isInteger;
  }
  throw new Error(`The quick check does not know the rule "${name}".`);
}

function compileContents(schema: Schema): Check[] {
  if (schema instanceof ObjectSchema) {
    return Object.entries(schema.fields).map(([name, field]) => {
      const check = compileQuickCheck(field as Schema);
      return value => check((value as Record<string, unknown>)[name]);
    });
  }
  if (schema instanceof ArraySchema) {
    const check = compileQuickCheck(schema.innerType as Schema);
    return [value => (value as unknown[]).every(check)];
  }
  return [];
}

/**
 * Turns a schema's own rules into a plain function, since yup takes longer over a record than the
 * database does. True means that yup would accept the value unchanged; on false, ask yup.
 */
export function compileQuickCheck(schema: Schema): Check {
  const { type, optional, nullable, oneOf, tests } = schema.describe();
  const isPrimitive = ['string', 'number', 'boolean'].includes(type);
  const checks: Check[] = [
    isPrimitive ? value => typeof value === type : value => schema.isType(value),
    ...(oneOf.length > 0 ? [(value: unknown) => oneOf.includes(value)] : []),
    ...tests.map(rule => compileRule(rule, schema)),
    ...compileContents(schema),
  ];
  return value => {
    if (value === undefined || value === null) {
      return value === null ? nullable : optional && type !== 'object';
    }
    for (const check of checks) {
      if (!check(value)) {
        return false;
      }
    }
    return true;
  };
}
