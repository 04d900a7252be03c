import type { Alert, Position } from '@mitaine/contract';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { SosAnswers } from './sos-answers';
import { SosTrail } from './sos-trail';

@Controller('families/:familyId/alerts/:alertId')
export class SosController {
  constructor(
    private readonly answers: SosAnswers,
    private readonly trail: SosTrail,
  ) {}

  @Post('acknowledge')
  @HttpCode(200)
  @Needs('answerSos')
  acknowledge(
    @AsMember() member: Member,
    @IdParam('alertId') alertId: string,
  ): Promise<Alert> {
    return this.answers.acknowledge(member, alertId);
  }

  @Get('positions')
  @Needs('belong')
  positions(
    @AsMember() member: Member,
    @IdParam('alertId') alertId: string,
  ): Promise<Position[]> {
    return this.trail.read(member, alertId);
  }
}
