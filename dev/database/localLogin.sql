-- Gives a disposable PostgreSQL server the login in databaseUrls.mjs.
ALTER ROLE postgres PASSWORD 'postgres';
