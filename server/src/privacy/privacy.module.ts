import { Module } from '@nestjs/common';
import { AlarmsModule } from '../alarms/alarms.module';
import { AlertsModule } from '../alerts/alerts.module';
import { ArrivalsModule } from '../arrivals/arrivals.module';
import { AuthModule } from '../auth/auth.module';
import { CallsModule } from '../calls/calls.module';
import { ContactsModule } from '../contacts/contacts.module';
import { FollowModule } from '../follow/follow.module';
import { HistoryModule } from '../history/history.module';
import { InvitesModule } from '../invites/invites.module';
import { SchedulesModule } from '../schedules/schedules.module';
import { UsersModule } from '../users/users.module';
import { WatchesModule } from '../watches/watches.module';
import { ZonesModule } from '../zones/zones.module';
import { AccountDeletion } from './deletion/account-deletion';
import { Farewells } from './deletion/farewells';
import { Traces } from './deletion/traces';
import { Unpairing } from './deletion/unpairing';
import { AccountSections } from './export/account-sections';
import { ExportService } from './export/export.service';
import { FamilySections } from './export/family-sections';
import { MessageSections } from './export/message-sections';
import { WatchSections } from './export/watch-sections';
import { PrivacyController } from './privacy.controller';

@Module({
  imports: [
    AlarmsModule,
    AlertsModule,
    ArrivalsModule,
    AuthModule,
    CallsModule,
    ContactsModule,
    FollowModule,
    HistoryModule,
    InvitesModule,
    SchedulesModule,
    UsersModule,
    WatchesModule,
    ZonesModule,
  ],
  controllers: [PrivacyController],
  providers: [
    AccountDeletion,
    AccountSections,
    ExportService,
    FamilySections,
    Farewells,
    MessageSections,
    Traces,
    Unpairing,
    WatchSections,
  ],
})
export class PrivacyModule {}
