import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module';
import { ChildPhotosController } from './child-photos.controller';
import { ChildPhotosService } from './child-photos.service';
import { WatchesController } from './watches.controller';
import { WatchesRepository } from './watches.repository';
import { WatchesService } from './watches.service';

@Module({
  imports: [CommandsModule],
  controllers: [WatchesController, ChildPhotosController],
  providers: [ChildPhotosService, WatchesRepository, WatchesService],
  exports: [ChildPhotosService, WatchesRepository, WatchesService],
})
export class WatchesModule {}
