import {
  addressSchema,
  dealValueSchema,
  emailSchema,
  createIntegerSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  systemKwSchema,
} from './validation';

const SCHEMAS = {
  addressSchema,
  dealValueSchema,
  emailSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  systemKwSchema,
  createIntegerSchema: createIntegerSchema(0, 720, 'Enter 0 to 720.'),
};

it.each([
  ['addressSchema', ' 12 Oak St ', '12 Oak St'],
  ['dealValueSchema', '$30,000', 30000],
  ['dealValueSchema', '30000.50', 30000.5],
  ['dealValueSchema', '0', 0],
  ['dealValueSchema', ' ', null],
  ['systemKwSchema', '8.415', 8.415],
  ['emailSchema', ' Dana@Example.com ', 'dana@example.com'],
  ['emailSchema', 'jo--.test@xn--bcher-kva.com', 'jo--.test@xn--bcher-kva.com'],
  ['optionalEmailSchema', '', null],
  ['optionalPhoneSchema', '480-555-0142', '+14805550142'],
  ['optionalPhoneSchema', '', null],
  ['createIntegerSchema', '720', 720],
])('%s parses %p as %p', (schemaName, text, expected) => {
  expect(SCHEMAS[schemaName].parse(text)).toBe(expected);
});

it.each([
  ['addressSchema', '  '],
  ['dealValueSchema', '-5'],
  ['dealValueSchema', '30.000'],
  ['dealValueSchema', '1e5'],
  ['dealValueSchema', '$'],
  ['dealValueSchema', '100000001'],
  ['systemKwSchema', '8,4'],
  ['emailSchema', ''],
  ['optionalEmailSchema', 'dana@example'],
  ['optionalEmailSchema', 'test@test.test'],
  ['optionalEmailSchema', 'dana@office.local'],
  ['optionalEmailSchema', 'dana@gmail-.com'],
  ['optionalEmailSchema', 'dana@my--mail.com'],
  ['optionalEmailSchema', `dana@${'a'.repeat(64)}.com`],
  ['optionalPhoneSchema', '555'],
  ['createIntegerSchema', '721'],
  ['createIntegerSchema', '1.5'],
  ['createIntegerSchema', ''],
])('%s rejects %p', (schemaName, text) => {
  expect(SCHEMAS[schemaName].safeParse(text).success).toBe(false);
});
