import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { CommandsModule } from '../commands/commands.module';
import { SchedulesModule } from '../schedules/schedules.module';
import { WatchesModule } from '../watches/watches.module';
import { ZonesModule } from '../zones/zones.module';
import { ArrivalRound } from './arrival-round';
import { ArrivalStep } from './arrival.step';
import { ArrivalsController } from './arrivals.controller';
import { ArrivalsService } from './arrivals.service';
import { DueArrivalsRepository } from './due-arrivals.repository';

@Module({
  imports: [
    AlertsModule,
    CommandsModule,
    SchedulesModule,
    WatchesModule,
    ZonesModule,
  ],
  controllers: [ArrivalsController],
  providers: [
    ArrivalRound,
    ArrivalStep,
    ArrivalsService,
    DueArrivalsRepository,
  ],
  exports: [ArrivalStep, ArrivalsService],
})
export class ArrivalsModule {}
