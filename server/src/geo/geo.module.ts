import { Module } from '@nestjs/common';
import { BundledPlaces } from './bundled-places';
import { GeoController } from './geo.controller';
import { GeoRepository } from './geo.repository';
import { SearchService } from './search.service';
import { SurroundingsService } from './surroundings.service';

@Module({
  controllers: [GeoController],
  providers: [BundledPlaces, GeoRepository, SearchService, SurroundingsService],
  exports: [SurroundingsService],
})
export class GeoModule {}
