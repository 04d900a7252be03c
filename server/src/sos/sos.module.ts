import { Global, Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { CommandsModule } from '../commands/commands.module';
import { HistoryModule } from '../history/history.module';
import { SosAnswers } from './sos-answers';
import { SosHooks } from './sos-hooks';
import { SosTrail } from './sos-trail';
import { SosController } from './sos.controller';
import { SosRepository } from './sos.repository';
import { SosService } from './sos.service';

@Global()
@Module({
  imports: [AlertsModule, CommandsModule, HistoryModule],
  controllers: [SosController],
  providers: [SosAnswers, SosHooks, SosRepository, SosService, SosTrail],
  exports: [SosHooks, SosTrail],
})
export class SosModule {}
