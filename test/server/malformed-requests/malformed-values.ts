const NESTING_DEPTH = 20_000;

/** JSON source text, because JSON.stringify cannot produce several of these values. */
export const MALFORMED_JSON = {
  'NUL byte': '"knee pain \\u0000 after a fall"',
  'lone high surrogate': '"knee pain \\ud800 after a fall"',
  'lone low surrogate': '"knee pain \\udc00 after a fall"',
  'astral characters': JSON.stringify(`a${'🦵'.repeat(400)}`),
  'special characters': JSON.stringify(`'"\\%_$1 (*[{<?:&|!\r\n`),
  'prototype key': '"__proto__"',
  'inherited key': '"constructor"',
  'empty string': '""',
  'blank string': '"                         "',
  'long string': JSON.stringify('a'.repeat(200_000)),
  'year zero': '"0000-01-01"',
  'year 9999': '"9999-12-31"',
  'impossible date': '"2027-02-30"',
  'timestamp in year zero': '"0000-01-01T00:00:00Z"',
  'timestamp in year 9999': '"9999-12-31T23:59:59.999999999Z"',
  'negative number': '-1',
  fraction: '0.5',
  'above int32': '2147483648',
  'maximum safe integer': '9007199254740991',
  'above int64': '99999999999999999999',
  infinity: '1e999',
  null: 'null',
  boolean: 'true',
  'empty array': '[]',
  'long array': JSON.stringify(Array(5000).fill(0)),
  'empty object': '{}',
  'NUL in a key': '{"\\u0000":"a"}',
  'prototype property': '{"__proto__":{"a":1}}',
  'nested arrays': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  'nested objects': `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
};

/** Percent-encoded, for a path segment or a query value. */
export const MALFORMED_URL_VALUES = {
  'NUL byte': 'knee%00pain',
  'lone surrogate': '%ED%A0%80',
  'truncated escape': '%E0%A4%A',
  'special characters': encodeURIComponent(`'"\\%_$1 (*[{<?:&|!\r\n`),
  'prototype key': '__proto__',
  'inherited key': 'constructor',
  'empty string': '',
  'long string': 'a'.repeat(10_000),
  'year zero': '0000-01-01',
  'impossible date': '2027-02-30',
  'negative number': '-1',
  fraction: '0.5',
  'above int64': '99999999999999999999',
  infinity: '1e999',
};

/** Each replaces the body or headers of an otherwise valid request. */
export const MALFORMED_MESSAGES = {
  'truncated JSON': { payload: '{"a":' },
  'empty JSON body': { payload: '' },
  'invalid UTF-8': { payload: Buffer.from([0x22, 0xff, 0xfe, 0x22]) },
  'body over the limit': { payload: JSON.stringify('a'.repeat(2_000_000)) },
  'deeply nested body': { payload: MALFORMED_JSON['nested arrays'] },
  'plain text body': { payload: 'a\0', headers: { 'content-type': 'text/plain' } },
  'binary body': {
    payload: Buffer.alloc(3),
    headers: { 'content-type': 'application/octet-stream' },
  },
  'invalid content type': { payload: '{}', headers: { 'content-type': ';;;' } },
  'false content encoding': { payload: '{}', headers: { 'content-encoding': 'gzip' } },
  'invalid accept encoding': { headers: { 'accept-encoding': ';q=x,,' } },
  'invalid token': { headers: { authorization: `Bearer ${'é'.repeat(4000)}` } },
};
