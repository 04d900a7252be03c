import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { LoggerModule } from 'nestjs-pino';
import { ActivityInterceptor } from './activity/activity.interceptor';
import { ActivityModule } from './activity/activity.module';
import { AlertsModule } from './alerts/alerts.module';
import { AlarmsModule } from './alarms/alarms.module';
import { ArrivalsModule } from './arrivals/arrivals.module';
import { AuthModule } from './auth/auth.module';
import { SignedInGuard } from './auth/signed-in.guard';
import { CallsModule } from './calls/calls.module';
import { CommandsModule } from './commands/commands.module';
import { ContactsModule } from './contacts/contacts.module';
import { CoreModule, type ServerParts } from './core.module';
import type { Database } from './database/database';
import { FamiliesModule } from './families/families.module';
import { FamilyGuard } from './families/family.guard';
import { FollowModule } from './follow/follow.module';
import { GeoModule } from './geo/geo.module';
import { HealthModule } from './health/health.module';
import { HistoryModule } from './history/history.module';
import { DtoPipe } from './http/dto.pipe';
import { ErrorFilter } from './http/error.filter';
import { IdempotencyInterceptor } from './http/idempotency.interceptor';
import { InvitesModule } from './invites/invites.module';
import { Stragglers } from './http/stragglers';
import { WriteRateInterceptor } from './limits/write-rate.interceptor';
import { logOptions } from './logging/log-options';
import { UploadBudget } from './media/upload-budget';
import { MessagesModule } from './messages/messages.module';
import { MetricsModule } from './metrics/metrics.module';
import { PairingModule } from './pairing/pairing.module';
import { PrivacyModule } from './privacy/privacy.module';
import { PurgeModule } from './purge/purge.module';
import { PushModule } from './push/push.module';
import { ReadinessModule } from './readiness/readiness.module';
import { RealtimeModule } from './realtime/realtime.module';
import { SosModule } from './sos/sos.module';
import { SchedulesModule } from './schedules/schedules.module';
import { SilenceModule } from './silence/silence.module';
import { TrackingModule } from './tracking/tracking.module';
import { UsersModule } from './users/users.module';
import { WatchLinkModule } from './watch-link/watch-link.module';
import { WatchesModule } from './watches/watches.module';
import { ZonesModule } from './zones/zones.module';

@Module({
  imports: [
    AlertsModule,
    ArrivalsModule,
    AuthModule,
    CallsModule,
    CommandsModule,
    AlarmsModule,
    ContactsModule,
    SchedulesModule,
    FamiliesModule,
    ActivityModule,
    InvitesModule,
    FollowModule,
    GeoModule,
    HealthModule,
    HistoryModule,
    MessagesModule,
    MetricsModule,
    PairingModule,
    PrivacyModule,
    PurgeModule,
    PushModule,
    ReadinessModule,
    RealtimeModule,
    SosModule,
    SilenceModule,
    TrackingModule,
    UsersModule,
    WatchLinkModule,
    WatchesModule,
    ZonesModule,
  ],
  providers: [
    Stragglers,
    { provide: APP_GUARD, useClass: SignedInGuard },
    { provide: APP_GUARD, useClass: FamilyGuard },
    { provide: APP_INTERCEPTOR, useClass: WriteRateInterceptor },
    { provide: APP_INTERCEPTOR, useClass: UploadBudget },
    { provide: APP_INTERCEPTOR, useClass: IdempotencyInterceptor },
    // After it, so that a repeated write is logged once.
    { provide: APP_INTERCEPTOR, useClass: ActivityInterceptor },
    { provide: APP_PIPE, useClass: DtoPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static with(parts: ServerParts, db: Database): DynamicModule {
    const pinoHttp = logOptions(parts.settings.LOG_LEVEL);
    return {
      module: AppModule,
      imports: [CoreModule.with(parts, db), LoggerModule.forRoot({ pinoHttp })],
    };
  }
}
