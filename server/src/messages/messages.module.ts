import { Global, Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { SchedulesModule } from '../schedules/schedules.module';
import { MessagePushes } from './message-pushes';
import { MessagesRepository } from './messages.repository';
import { MessagesService } from './messages.service';
import { Receipts } from './receipts';
import { ThreadNotes } from './thread-notes';
import { ThreadsController } from './threads.controller';
import { ThreadsRepository } from './threads.repository';
import { WatchDelivery } from './watch-delivery';
import { WatchMessageFrames } from './watch-message-frames';
import { WatchMessagesController } from './watch-messages.controller';

@Global()
@Module({
  imports: [CommandsModule, SchedulesModule],
  controllers: [ThreadsController, WatchMessagesController],
  providers: [
    MessagePushes,
    MessagesRepository,
    MessagesService,
    Receipts,
    ThreadNotes,
    ThreadsRepository,
    WatchDelivery,
    WatchMessageFrames,
  ],
  exports: [MessagesRepository, ThreadNotes, ThreadsRepository, WatchDelivery],
})
export class MessagesModule {}
