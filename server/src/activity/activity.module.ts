import { Global, Module } from '@nestjs/common';
import { ActivityFeed } from './activity-feed';
import { ActivityLog } from './activity-log';
import { ActivityController } from './activity.controller';
import { Looks } from './looks';

@Global()
@Module({
  controllers: [ActivityController],
  providers: [ActivityFeed, ActivityLog, Looks],
  exports: [ActivityLog, Looks],
})
export class ActivityModule {}
