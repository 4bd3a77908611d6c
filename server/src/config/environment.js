import { z } from 'zod';
import { OperatorError } from '../common/operator-error.js';

const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
    error: 'must be a comma-separated list of IP addresses or CIDR ranges',
  })
  .refine(
    proxy => !proxy.endsWith('/0'),
    'must be narrower than /0, which would let any client choose its address',
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error:
        'must be set to a URL such as postgres://user:password@host:5432/kokoden',
    })
    // Otherwise part of the password is read as the host or database name, which error messages print.
    .refine(
      url => !/:\/\/.*[/?#].*@/.test(url),
      'must be written with %2F, %3F, %23 and %40 for /, ?, # and @ in the user and password',
    ),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema))
    .default([]),
  REPORT_RATE_LIMIT_PER_HOUR: z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(30),
});

/**
 * @param {Record<string, string | undefined>} environment Usually `process.env`. An empty variable is unset.
 * @throws {OperatorError} Names the first invalid variable.
 */
export function parseConfig(environment) {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (error) {
    const [{ path, message }] = error.issues;
    throw new OperatorError(`${path[0]} ${message}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    reportRateLimitPerHour: data.REPORT_RATE_LIMIT_PER_HOUR,
  };
}
