import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { WatchesModule } from '../watches/watches.module';
import { ClassMode } from './class-mode';
import { DaysOffController } from './days-off.controller';
import { DaysOffService } from './days-off.service';
import { RingController } from './ring.controller';
import { SchedulesController } from './schedules.controller';
import { SchedulesService } from './schedules.service';

@Module({
  imports: [CommandsModule, WatchesModule],
  controllers: [DaysOffController, RingController, SchedulesController],
  providers: [ClassMode, DaysOffService, SchedulesService],
  exports: [ClassMode, DaysOffService, SchedulesService],
})
export class SchedulesModule {}
