import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { ContactsModule } from '../contacts/contacts.module';
import { SchedulesModule } from '../schedules/schedules.module';
import { CallAnnouncer } from './call-announcer';
import { CallsController } from './calls.controller';
import { CallsRepository } from './calls.repository';
import { CallsService } from './calls.service';
import { PhoneCalls } from './phone-calls';
import { WatchCalls } from './watch-calls';

@Module({
  imports: [CommandsModule, ContactsModule, SchedulesModule],
  controllers: [CallsController],
  providers: [
    CallAnnouncer,
    CallsRepository,
    CallsService,
    PhoneCalls,
    WatchCalls,
  ],
  exports: [CallsService],
})
export class CallsModule {}
