import { FeedPageDto, type Alert, type AlertSummary } from '@mitaine/contract';
import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { AlertFeed } from './alert-feed';

@Controller('families/:familyId/alerts')
@Needs('belong')
export class AlertsController {
  constructor(private readonly feed: AlertFeed) {}

  @Get()
  page(
    @AsMember() member: Member,
    @Query() page: FeedPageDto,
  ): Promise<Alert[]> {
    return this.feed.page(member, page);
  }

  @Get('summary')
  summary(@AsMember() member: Member): Promise<AlertSummary> {
    return this.feed.summary(member);
  }

  @Post('read')
  @HttpCode(204)
  markRead(@AsMember() member: Member): Promise<void> {
    return this.feed.markRead(member);
  }

  @Get(':alertId')
  one(
    @AsMember() member: Member,
    @IdParam('alertId') alertId: string,
  ): Promise<Alert> {
    return this.feed.one(member, alertId);
  }
}
