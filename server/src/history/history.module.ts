import { Module } from '@nestjs/common';
import { GeoModule } from '../geo/geo.module';
import { UsersModule } from '../users/users.module';
import { WatchesModule } from '../watches/watches.module';
import { ZonesModule } from '../zones/zones.module';
import { HistoryController } from './history.controller';
import { HistoryService } from './history.service';
import { PositionsRepository } from './positions.repository';
import { StopStep } from './stop.step';
import { StopsRepository } from './stops.repository';

@Module({
  imports: [GeoModule, UsersModule, WatchesModule, ZonesModule],
  controllers: [HistoryController],
  providers: [HistoryService, PositionsRepository, StopsRepository, StopStep],
  exports: [HistoryService, PositionsRepository, StopStep],
})
export class HistoryModule {}
