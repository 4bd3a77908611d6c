import { ConsoleLogger, Logger } from '@nestjs/common';
import { OperatorError, reportFatalError } from './common/operator-error.js';
import { parseConfig } from './config/environment.js';
import { createApp } from './create-app.js';
import { DatabaseService } from './database/database.service.js';
import { assertMigrationsApplied } from './database/migration-status.js';

// Longer than the database timeouts, and shorter than the 10 s after which Docker sends SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 9000;

function enableGracefulShutdown(app) {
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  const fastify = app.getHttpAdapter().getInstance();
  // A closing Node server stops enforcing request timeouts, so one stalled client would block the exit.
  fastify.addHook('preClose', async () => {
    setTimeout(
      () => fastify.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
  });
}

async function startServer() {
  const config = parseConfig(process.env);
  const app = await createApp(config);
  try {
    await assertMigrationsApplied(app.get(DatabaseService));
    enableGracefulShutdown(app);
    await app.listen(config.port, '0.0.0.0');
  } catch (error) {
    await app.close();
    throw error.syscall === 'listen'
      ? new OperatorError(
          `Cannot use port ${config.port} (${error.message}). Set PORT to another port.`,
        )
      : error;
  }
  // Logging starts here, so that a failed start prints only its error.
  app.useLogger(new ConsoleLogger({ json: true }));
  Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}

await startServer().catch(reportFatalError);
