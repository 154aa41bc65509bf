import fc from 'fast-check';
import * as z from 'zod';

const MAX_ARRAY_LENGTH = 3;
const MAX_STRING_LENGTH = 12;

const characterArbitrary = fc.oneof(
  fc.constantFrom(...'<>&"\'\\\n\u0000\u2028'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

function createStringArbitrary(schema: z.ZodString) {
  const { pattern, minLength = 0, maxLength = MAX_STRING_LENGTH } = z.toJSONSchema(schema);
  if (pattern !== undefined) return fc.stringMatching(new RegExp(pattern));
  return fc.string({
    unit: characterArbitrary,
    minLength,
    maxLength: Math.min(maxLength, minLength + MAX_STRING_LENGTH),
  });
}

function createNumberArbitrary(schema: z.ZodNumber) {
  const { type, minimum, exclusiveMinimum, maximum, exclusiveMaximum } = z.toJSONSchema(schema);
  const min = minimum ?? exclusiveMinimum ?? -Number.MAX_VALUE;
  const max = maximum ?? exclusiveMaximum ?? Number.MAX_VALUE;
  if (type === 'integer') return fc.integer({ min, max });
  // Adding 0 turns -0 into 0, as JSON does.
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

function createShapeArbitrary(schema: z.ZodType): fc.Arbitrary<unknown> {
  if (schema instanceof z.ZodString) return createStringArbitrary(schema);
  if (schema instanceof z.ZodNumber) return createNumberArbitrary(schema);
  if (schema instanceof z.ZodBoolean) return fc.boolean();
  if (schema instanceof z.ZodLiteral) return fc.constantFrom(...schema.values);
  if (schema instanceof z.ZodEnum) return fc.constantFrom(...schema.options);
  if (schema instanceof z.ZodUnion) return fc.oneof(...schema.options.map(createSchemaArbitrary));
  if (schema instanceof z.ZodTuple) return fc.tuple(...schema.def.items.map(createSchemaArbitrary));
  if (schema instanceof z.ZodReadonly) return createSchemaArbitrary(schema.unwrap());
  if (schema instanceof z.ZodCatch) return createSchemaArbitrary(schema.unwrap());
  if (schema instanceof z.ZodNullable) return fc.option(createSchemaArbitrary(schema.unwrap()));
  if (schema instanceof z.ZodOptional) {
    return fc.option(createSchemaArbitrary(schema.unwrap()), { nil: undefined });
  }
  if (schema instanceof z.ZodArray) {
    return fc.array(createSchemaArbitrary(schema.element), { maxLength: MAX_ARRAY_LENGTH });
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape);
    return fc.record(
      Object.fromEntries(fields.map(([name, field]) => [name, createSchemaArbitrary(field)])),
    );
  }
  if (schema instanceof z.ZodRecord) {
    return fc.dictionary(
      createSchemaArbitrary(schema.keyType),
      createSchemaArbitrary(schema.valueType),
    );
  }
  throw new TypeError(`schema type (${schema.type}) has no arbitrary`);
}

/** Generates values that `schema` accepts, so that a new field is covered without a new test. */
export function createSchemaArbitrary<Value>(schema: z.ZodType<Value>): fc.Arbitrary<Value> {
  return createShapeArbitrary(schema).filter((value) => schema.safeParse(value).success);
}
