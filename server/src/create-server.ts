import 'reflect-metadata';
import { LIMITS, SECOND } from '@mitaine/contract';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import type { ServerParts } from './core.module';
import { Database } from './database/database';
import { migrate } from './database/migrate';
import { listen } from './http/listen';
import { serveOpenApi } from './http/openapi';

export interface RunningServer {
  url: string;
  app: NestExpressApplication;
  /** Stops taking work, finishes what was taken, then lets go of the database. */
  close: () => Promise<void>;
}

/** Longer than Caddy's two minutes, or a request could meet a connection as we close it, and get a 502. */
const IDLE_CONNECTION_MS = 130 * SECOND;

/** A phone's HTTP cache would outlive a sign-out. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** Migrates the database, then listens. */
export async function createServer(parts: ServerParts): Promise<RunningServer> {
  const { settings } = parts;
  const db = new Database(settings.DATABASE_URL);
  let app: NestExpressApplication | undefined;
  const close = async () => {
    await app?.close();
    await db.close();
  };

  try {
    await migrate(db);
    app = await NestFactory.create<NestExpressApplication>(
      AppModule.with(parts, db),
      {
        bufferLogs: true,
        bodyParser: false,
        rawBody: true,
        abortOnError: false,
      },
    );
    app.useLogger(app.get(Logger));
    app.set('trust proxy', settings.TRUST_PROXY).set('etag', false);
    app.use(helmet(), forbidCaching);
    app.useBodyParser('json', { limit: LIMITS.bodyBytes });
    serveOpenApi(app);
    app.getHttpServer().keepAliveTimeout = IDLE_CONNECTION_MS;
    await app.init();
    app.flushLogs();
    return { url: await listen(app.getHttpServer(), settings), app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
