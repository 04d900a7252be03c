import { Injectable } from '@nestjs/common';
import { Counter, Histogram, Registry } from 'prom-client';

const DELAY_BUCKETS_S = [0.01, 0.025, 0.05, 0.1, 0.25, 1, 2, 10, 60];

/** What features count as they work. No label ever names a person or a watch. */
@Injectable()
export class Metrics {
  readonly registry = new Registry();

  readonly fixes = new Counter({
    name: 'mitaine_fixes_total',
    help: 'Fixes committed.',
    registers: [this.registry],
  });

  readonly fixDelay = new Histogram({
    name: 'mitaine_fix_delay_seconds',
    help: 'From receiving the first fix of a batch to its commit.',
    buckets: DELAY_BUCKETS_S,
    registers: [this.registry],
  });

  readonly sosDelay = new Histogram({
    name: 'mitaine_sos_delay_seconds',
    help: 'From raising an SOS, or a repeat, to the relay accepting its push.',
    buckets: DELAY_BUCKETS_S,
    registers: [this.registry],
  });

  readonly pushes = new Counter({
    name: 'mitaine_pushes_total',
    help: 'Tries at a push, by outcome: sent, dead_token or failed.',
    labelNames: ['outcome'],
    registers: [this.registry],
  });
}
