import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { WatchesModule } from '../watches/watches.module';
import { FollowController } from './follow.controller';
import { FollowService } from './follow.service';

@Module({
  imports: [HistoryModule, WatchesModule],
  controllers: [FollowController],
  providers: [FollowService],
  exports: [FollowService],
})
export class FollowModule {}
