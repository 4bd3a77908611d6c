import { Logger } from '@nestjs/common';
import { parseConfig } from './config/environment.js';
import { OperatorError, reportFatalError } from './config/operator-error.js';
import { createApp } from './create-app.js';
import { HealthService } from './health/health.service.js';

async function startServer() {
  const config = parseConfig(process.env);
  const app = await createApp(config);
  try {
    await app.get(HealthService).checkHealth();
    app.enableShutdownHooks();
    await app.listen(config.port, '0.0.0.0');
  } catch (error) {
    await app.close();
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(
          `Port ${config.port} is in use. Stop the process that uses it, or set PORT.`,
        )
      : error;
  }
  Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}

await startServer().catch(reportFatalError);
