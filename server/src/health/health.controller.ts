import { Controller, Get } from '@nestjs/common';
import { HealthCheckService, HealthIndicatorService } from '@nestjs/terminus';
import { Public } from '../auth/signed-in.guard';
import { Database } from '../database/database';

@Public()
@Controller('health')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
    private readonly db: Database,
  ) {}

  @Get()
  check() {
    const database = this.indicators.check('database');
    return this.health.check([
      () =>
        this.db.sidePool.query('select').then(
          () => database.up(),
          () => database.down(),
        ),
    ]);
  }
}
