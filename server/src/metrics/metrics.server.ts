import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { Bus } from '../cluster/bus';
import { InjectSettings, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { logFailure } from '../logging/unattended';
import { WatchLinks } from '../watch-link/watch-links';
import { Metrics } from './metrics';

// A retry moves a job's `start_after` on, so a failing job ages from when it was made.
const JOB_AGES = `
  select name as queue, extract(epoch from now() - min(
    case when state = 'retry' or retry_count > 0 then created_on else start_after end
  ))::float8 as seconds
  from pgboss.job where state <= 'active' group by name
`;

/** Serves Prometheus on a port of its own, which the public proxy never reaches. */
@Injectable()
export class MetricsServer implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly http = createServer((_request, response) => {
    const { registry } = this.metrics;
    registry.metrics().then(
      text =>
        response.setHeader('Content-Type', registry.contentType).end(text),
      (error: unknown) => {
        logFailure('Collecting metrics', error);
        response.writeHead(500).end();
      },
    );
  });

  constructor(
    private readonly metrics: Metrics,
    private readonly db: Database,
    private readonly links: WatchLinks,
    private readonly bus: Bus,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const { METRICS_PORT, METRICS_HOST } = this.settings;
    if (METRICS_PORT === 0) return;
    this.declareGauges();
    await once(this.http.listen(METRICS_PORT, METRICS_HOST), 'listening');
  }

  onModuleDestroy(): void {
    this.http.close();
  }

  private declareGauges(): void {
    const { db, links, bus } = this;
    const { registry } = this.metrics;
    collectDefaultMetrics({ register: registry });
    new Gauge({
      name: 'mitaine_connections',
      help: 'Open sockets on this server.',
      labelNames: ['kind'],
      registers: [registry],
      collect() {
        this.set({ kind: 'watch' }, links.all.size);
        this.set({ kind: 'phone' }, bus.io.sockets.sockets.size);
      },
    });
    new Gauge({
      name: 'mitaine_job_age_seconds',
      help: 'How long the oldest due job of each queue has waited, across all servers.',
      labelNames: ['queue'],
      registers: [registry],
      async collect() {
        const { rows } = await db.sidePool.query<{
          queue: string;
          seconds: number;
        }>(JOB_AGES);
        this.reset();
        for (const { queue, seconds } of rows)
          this.set({ queue }, Math.max(0, seconds));
      },
    });
  }
}
