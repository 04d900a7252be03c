import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { SchedulesModule } from '../schedules/schedules.module';
import { ZonesModule } from '../zones/zones.module';
import { Listening } from './listening';
import { SilenceRound } from './silence-round';
import { SilenceRepository } from './silence.repository';

@Module({
  imports: [AlertsModule, SchedulesModule, ZonesModule],
  providers: [Listening, SilenceRepository, SilenceRound],
})
export class SilenceModule {}
