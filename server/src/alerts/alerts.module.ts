import { Module } from '@nestjs/common';
import { AlertFeed } from './alert-feed';
import { AlertsController } from './alerts.controller';
import { AlertsRepository } from './alerts.repository';
import { AlertsService } from './alerts.service';

@Module({
  controllers: [AlertsController],
  providers: [AlertFeed, AlertsRepository, AlertsService],
  exports: [AlertFeed, AlertsRepository, AlertsService],
})
export class AlertsModule {}
