import { SetupError } from '../scripts/setupError.mjs';

const LOCAL_LOGIN_URL = 'postgres://postgres:postgres@127.0.0.1:5432';
const DEVELOPMENT_DATABASE_NAME = 'kokoden_dev';

function parseConfiguredUrl() {
  const url = URL.parse(process.env.DATABASE_URL || LOCAL_LOGIN_URL);
  if (!url?.protocol.startsWith('postgres') || !url.host) {
    throw new SetupError(
      'DATABASE_URL must have the form postgres://user:password@host:5432/database.',
    );
  }
  return url;
}

/** Returns the URL of `databaseName` on the server in DATABASE_URL, or else on the local server. */
export function getDatabaseUrl(databaseName) {
  const url = parseConfiguredUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDevelopmentDatabaseName() {
  const configuredName = decodeURI(parseConfiguredUrl().pathname.slice(1));
  return configuredName || DEVELOPMENT_DATABASE_NAME;
}
