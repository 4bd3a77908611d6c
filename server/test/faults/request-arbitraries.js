import fc from 'fast-check';

const EDGE_CASE_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\udc00',
  '\u202e',
  '%',
  '_',
  '\\',
  "'",
  '"',
  '{',
  ',',
  '(',
  '〒',
  'ー',
  '駅',
  'ﷺ',
  'xn76f',
  '150-0002',
  '渋谷',
  '__proto__',
  'constructor',
];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.string({ unit: fc.constantFrom(...EDGE_CASE_TEXTS), maxLength: 4 }),
  fc
    .tuple(fc.constantFrom(...EDGE_CASE_TEXTS), fc.nat(300))
    .map(([text, count]) => text.repeat(count)),
);

const urlComponentArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: textArbitrary.map(text =>
      encodeURIComponent(text.toWellFormed()),
    ),
  },
  { weight: 1, arbitrary: fc.stringMatching(/^(%[0-9A-G]{0,2}|[!-~]){1,8}$/) },
);

const headersArbitrary = fc.dictionary(
  fc.constantFrom(
    'accept',
    'accept-encoding',
    'content-encoding',
    'content-type',
    'if-none-match',
    'x-forwarded-for',
  ),
  fc.string(),
  { maxKeys: 1 },
);

const queryRequestArbitrary = fc.record({
  path: fc
    .tuple(
      fc.constantFrom(
        '/spots?tiles=',
        '/spots?tiles=xn76f&tiles=',
        '/spots?tiles=xn76f&',
        '/places?q=',
        '/places?q=ab&q=',
        '/places?q[]=',
        '/tiles?',
        '/health?',
      ),
      urlComponentArbitrary,
    )
    .map(parts => parts.join('')),
  headers: headersArbitrary,
});

const routeRequestArbitrary = fc.record({
  method: fc.constantFrom(
    'GET',
    'POST',
    'PUT',
    'PATCH',
    'DELETE',
    'OPTIONS',
    'PROPFIND',
  ),
  path: fc.oneof(
    fc.constantFrom('/spots', '/places', '/tiles', '/health', '/reports'),
    urlComponentArbitrary.map(component => `/${component}`),
  ),
  headers: headersArbitrary,
  body: fc.uint8Array(),
});

/** Generates a report in which one field is replaced with a value that is probably invalid. */
function createReportJsonArbitrary(spotId) {
  const validFields = {
    id: fc.noBias(fc.uuid()),
    spotId: fc.constant(spotId),
    reason: fc.constantFrom('no_outlet', 'hours_wrong'),
    comment: textArbitrary,
    deviceToken: fc.noBias(fc.uuid()),
    createdAt: fc.constant('2027-01-08T03:00:00Z'),
  };
  const replacementArbitrary = fc.oneof(
    fc.tuple(
      fc.constantFrom(...Object.keys(validFields), '__proto__'),
      fc.oneof(textArbitrary, fc.jsonValue(), fc.constant(undefined)),
    ),
    fc.tuple(
      fc.constant('createdAt'),
      fc.stringMatching(
        /^(0000|9999|\d{4})-[01]\d-[0-3]\dT[0-2]\d:[0-6]\d:[0-6]\d(\.\d+)?(Z|[+-][0-2]\d:\d\d)?$/,
      ),
    ),
  );
  return fc
    .tuple(fc.record(validFields), replacementArbitrary)
    .map(([report, [fieldName, value]]) =>
      JSON.stringify({ ...report, [fieldName]: value }),
    );
}

/** Generates `{method, path, headers, body}` for every route. */
export function createRequestArbitrary(spotId) {
  const jsonArbitrary = createReportJsonArbitrary(spotId);
  const reportRequestArbitrary = fc.record({
    method: fc.constant('POST'),
    path: fc.constant('/reports'),
    headers: headersArbitrary.map(headers => ({
      'content-type': 'application/json',
      ...headers,
    })),
    body: fc.oneof(
      { weight: 4, arbitrary: jsonArbitrary },
      fc
        .tuple(jsonArbitrary, fc.nat(200))
        .map(([json, length]) => json.slice(0, length)),
      fc.json(),
      fc.uint8Array(),
    ),
  });
  return fc.oneof(
    { weight: 3, arbitrary: queryRequestArbitrary },
    { weight: 3, arbitrary: reportRequestArbitrary },
    routeRequestArbitrary,
  );
}
