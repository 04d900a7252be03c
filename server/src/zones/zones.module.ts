import { Module } from '@nestjs/common';
import { ZoneStatesRepository } from './zone-states.repository';
import { ZonesController } from './zones.controller';
import { ZonesRepository } from './zones.repository';
import { ZonesService } from './zones.service';

@Module({
  controllers: [ZonesController],
  providers: [ZoneStatesRepository, ZonesRepository, ZonesService],
  exports: [ZonesRepository, ZonesService],
})
export class ZonesModule {}
