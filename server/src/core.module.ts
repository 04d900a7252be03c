import { Module, type DynamicModule } from '@nestjs/common';
import { Bus } from './cluster/bus';
import { Heartbeat } from './cluster/heartbeat';
import { Clock } from './config/clock';
import { SETTINGS, type Settings } from './config/settings';
import { Sealer } from './crypto/sealer';
import { Database } from './database/database';
import { Jobs } from './jobs/jobs';
import { RateLimits } from './limits/rate-limits';
import { MailService } from './mail/mail.service';
import { Mailer } from './mail/mailer';
import { PushGateway } from './push/push-gateway';

/** What an entry point hands to the server. */
export interface ServerParts {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway;
}

/** The handed-in parts and the plumbing that every feature may use. */
@Module({})
export class CoreModule {
  static with(parts: ServerParts, db: Database): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: parts.settings },
      { provide: Clock, useValue: parts.clock },
      { provide: Mailer, useValue: parts.mailer },
      { provide: PushGateway, useValue: parts.pushGateway },
      { provide: Database, useValue: db },
      { provide: Sealer, useValue: new Sealer(parts.settings.DATA_KEYS) },
      Bus,
      Heartbeat,
      Jobs,
      MailService,
      RateLimits,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }
}
