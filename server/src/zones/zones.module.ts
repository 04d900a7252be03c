import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { CommandsModule } from '../commands/commands.module';
import { ActiveZones } from './active-zones';
import { CrossingStep } from './crossing.step';
import { ZoneStatesRepository } from './zone-states.repository';
import { ZonesController } from './zones.controller';
import { ZonesRepository } from './zones.repository';
import { ZonesService } from './zones.service';

@Module({
  imports: [AlertsModule, CommandsModule],
  controllers: [ZonesController],
  providers: [
    ActiveZones,
    CrossingStep,
    ZoneStatesRepository,
    ZonesRepository,
    ZonesService,
  ],
  exports: [CrossingStep, ZoneStatesRepository, ZonesRepository, ZonesService],
})
export class ZonesModule {}
