import { Module } from '@nestjs/common';
import { ChildPhotosController } from './child-photos.controller';
import { ChildPhotosService } from './child-photos.service';
import { WatchesController } from './watches.controller';
import { WatchesRepository } from './watches.repository';
import { WatchesService } from './watches.service';

@Module({
  controllers: [WatchesController, ChildPhotosController],
  providers: [ChildPhotosService, WatchesRepository, WatchesService],
  exports: [WatchesRepository, WatchesService],
})
export class WatchesModule {}
