import type { SosPractice, SosReadiness } from '@mitaine/contract';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { PracticeService } from './practice.service';
import { ReadinessService } from './readiness.service';

@Controller('families/:familyId')
export class ReadinessController {
  constructor(
    private readonly readiness: ReadinessService,
    private readonly practices: PracticeService,
  ) {}

  @Get('sos-readiness')
  @Needs('answerSos')
  check(@AsMember() { familyId }: Member): Promise<SosReadiness[]> {
    return this.readiness.of(familyId);
  }

  /** Only the latest is kept, so the list has one or none. */
  @Get('sos-test')
  @Needs('answerSos')
  async list(@AsMember() { familyId }: Member): Promise<SosPractice[]> {
    const latest = await this.practices.latest(familyId);
    return latest ? [latest] : [];
  }

  @Post('sos-test')
  start(@AsMember() admin: Member): Promise<SosPractice> {
    return this.practices.start(admin);
  }

  @Post('sos-test/:practiceId/confirm')
  @HttpCode(200)
  @Needs('receiveSos')
  confirm(
    @AsMember() member: Member,
    @IdParam('practiceId') practiceId: string,
  ): Promise<SosPractice> {
    return this.practices.confirm(member, practiceId);
  }
}
