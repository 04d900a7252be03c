import { Module, type Type } from '@nestjs/common';
import { SosTrail } from '../sos/sos-trail';
import { ArrivalStep } from '../arrivals/arrival.step';
import { ArrivalsModule } from '../arrivals/arrivals.module';
import { BatteryModule } from '../battery/battery.module';
import { BatteryStep } from '../battery/battery.step';
import { HistoryModule } from '../history/history.module';
import { StopStep } from '../history/stop.step';
import { IngestMetricsStep } from '../metrics/ingest.step';
import { CrossingStep } from '../zones/crossing.step';
import { ZonesModule } from '../zones/zones.module';
import { AnnounceStep } from './announce.step';
import { BatchWriter, TRACK_STEPS } from './batch-writer';
import type { TrackStep } from './track';
import { TrackingRepository } from './tracking.repository';
import { TrackingService } from './tracking.service';

const STEPS: Type<TrackStep>[] = [
  // What follows from a fix, in order.
  AnnounceStep,
  CrossingStep,
  ArrivalStep,
  StopStep,
  BatteryStep,
  SosTrail,
  IngestMetricsStep,
];

@Module({
  imports: [
    // The modules that the steps come from.
    ArrivalsModule,
    BatteryModule,
    HistoryModule,
    ZonesModule,
  ],
  providers: [
    AnnounceStep,
    BatchWriter,
    TrackingRepository,
    TrackingService,
    {
      provide: TRACK_STEPS,
      inject: STEPS,
      useFactory: (...steps: TrackStep[]) => steps,
    },
  ],
})
export class TrackingModule {}
