import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';
import { z } from 'zod';
import { getDate } from '../../support/daily-case';

// A `{{name}}` placeholder is replaced when the request is sent: see account-fixture.ts.
const UUIDS = [
  '{{newId}}',
  '{{patientId}}',
  '{{sessionId}}',
  '{{partId}}',
  '{{simulatorSessionId}}',
];

/** Values that a JSON Schema cannot express. Add one when a new route is never reached. */
const STRINGS_BY_FIELD = {
  '*': ['catalogue.json'],
  email: ['{{email}}', '{{newId}}@example.com'],
  password: ['{{password}}'],
  newPassword: ['{{password}}'],
  code: ['12345678'],
  phoneNumber: ['+447700900123'],
  patientId: ['{{patientId}}', '{{newId}}'],
  scenarioId: ['{{scenarioId}}'],
};

const STRINGS_BY_FORMAT = {
  uuid: UUIDS,
  date: [getDate(0), '{{answeredDate}}'],
  'date-time': [new Date().toISOString()],
};

function listStrings({ format, pattern, minLength = 0, maxLength }, fieldName: string): string[] {
  const text = pattern ? 'knee' : 'knee pain and swelling after a fall';
  return (
    STRINGS_BY_FIELD[fieldName] ??
    STRINGS_BY_FORMAT[format] ?? [text.padEnd(minLength, 'a').slice(0, maxLength)]
  );
}

function createArbitrary(schema, fieldName = '') {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((alternative) => createArbitrary(alternative, fieldName)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'object':
      return fc.record(mapValues(schema.properties ?? {}, createArbitrary), {
        requiredKeys: schema.required ?? [],
      });
    case 'array':
      return fc.array(createArbitrary(schema.items, fieldName), {
        minLength: schema.minItems ?? 1,
        maxLength: schema.minItems || 1,
      });
    case 'integer':
    case 'number': {
      const { minimum = 0, maximum = 2000 } = schema;
      return fc.constantFrom(
        minimum,
        maximum,
        ...[0, 1, 2000].filter((value) => value > minimum && value < maximum),
      );
    }
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.constantFrom(...listStrings(schema, fieldName));
  }
}

/** Returns seeded `{ params, querystring, body }` values, most of which satisfy the route's schema. */
export function generateInputs({ schema }, count: number): object[] {
  const partNames = ['params', 'querystring', 'body'].filter((name) => schema[name]);
  const inputSchema = z.object(Object.fromEntries(partNames.map((name) => [name, schema[name]])));
  const inputs = fc.sample(
    createArbitrary(z.toJSONSchema(inputSchema, { io: 'input', unrepresentable: 'any' })),
    count,
  );
  return [...new Set(inputs.map((input) => JSON.stringify(input)))].map((json) => JSON.parse(json));
}
