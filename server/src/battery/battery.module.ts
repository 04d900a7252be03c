import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { BatteryStep } from './battery.step';

@Module({
  imports: [AlertsModule],
  providers: [BatteryStep],
  exports: [BatteryStep],
})
export class BatteryModule {}
