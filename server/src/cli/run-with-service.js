import { NestFactory } from '@nestjs/core';
import { ConfigModule } from '../config/config.module.js';
import { parseConfig } from '../config/environment.js';
import { DatabaseModule } from '../database/database.module.js';

class CommandModule {}

/**
 * Starts `featureModule` without HTTP or a statement timeout, passes its instance of
 * `serviceClass` to `callback`, and closes the database pool afterwards.
 */
export async function runWithService(featureModule, serviceClass, callback) {
  const config = parseConfig(process.env);
  const context = await NestFactory.createApplicationContext(
    {
      module: CommandModule,
      imports: [
        ConfigModule.forRoot(config),
        DatabaseModule.forRoot({ connectionString: config.databaseUrl }),
        featureModule,
      ],
    },
    { logger: false, abortOnError: false },
  );
  try {
    return await callback(context.get(serviceClass));
  } finally {
    await context.close();
  }
}
