import { Global, Module } from '@nestjs/common';
import { IngestMetricsStep } from './ingest.step';
import { Metrics } from './metrics';
import { MetricsServer } from './metrics.server';

@Global()
@Module({
  providers: [IngestMetricsStep, Metrics, MetricsServer],
  exports: [IngestMetricsStep, Metrics],
})
export class MetricsModule {}
