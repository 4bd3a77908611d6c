import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config/environment.js';

const DATABASE_URL = 'postgres://kokoden@localhost/kokoden';

describe('parseConfig', () => {
  it('applies the defaults', () => {
    expect(parseConfig({ DATABASE_URL })).toEqual({
      databaseUrl: DATABASE_URL,
      port: 3000,
      trustedProxies: [],
      reportRateLimitPerHour: 30,
    });
  });

  it('applies the default to an empty variable', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
  });

  it('splits TRUSTED_PROXIES', () => {
    const config = parseConfig({
      DATABASE_URL,
      TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8',
    });
    expect(config.trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/kokoden'],
    ['DATABASE_URL', 'postgres://kokoden:12/secret@localhost/kokoden'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', '1'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['REPORT_RATE_LIMIT_PER_HOUR', '0'],
  ])('names %s when it is %s', (variableName, value) => {
    expect(() => parseConfig({ DATABASE_URL, [variableName]: value })).toThrow(
      `${variableName} must be`,
    );
  });
});
