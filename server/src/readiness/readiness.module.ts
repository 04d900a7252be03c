import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { WatchesModule } from '../watches/watches.module';
import { PracticeRepository } from './practice.repository';
import { PracticeService } from './practice.service';
import { ReadinessController } from './readiness.controller';
import { ReadinessService } from './readiness.service';
import { UnusedApps } from './unused-apps';

@Module({
  imports: [AlertsModule, WatchesModule],
  controllers: [ReadinessController],
  providers: [
    PracticeRepository,
    PracticeService,
    ReadinessService,
    UnusedApps,
  ],
})
export class ReadinessModule {}
