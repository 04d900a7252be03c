import {
  LIMITS,
  MessageDto,
  MessagePageDto,
  ReceiptDto,
  type Message,
  type SentMessage,
  type Thread,
} from '@mitaine/contract';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Post,
  Query,
  UploadedFile,
  type StreamableFile,
} from '@nestjs/common';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { found } from '../http/refusal';
import { contentOf } from './content';
import { asDownload, MessageIdParam, TakesMessage } from './message-http';
import { MessagesRepository } from './messages.repository';
import { MessagesService } from './messages.service';
import { Receipts } from './receipts';
import { ThreadsRepository, type Seat } from './threads.repository';

@Controller('families/:familyId/threads')
@Needs('belong')
export class ThreadsController {
  constructor(
    private readonly threads: ThreadsRepository,
    private readonly stored: MessagesRepository,
    private readonly messages: MessagesService,
    private readonly receipts: Receipts,
  ) {}

  @Get()
  list(@AsMember() member: Member): Promise<Thread[]> {
    return this.messages.threadsOf(member);
  }

  /** What a phone fetches, it has: the page counts as delivered. */
  @Get(':threadId/messages')
  async page(
    @AsMember() member: Member,
    @IdParam('threadId') threadId: string,
    @Query() { before, limit = LIMITS.messagesPerPage }: MessagePageDto,
  ): Promise<Message[]> {
    const seat = await this.seat(member, threadId);
    const page = await this.stored.page(seat, limit, before);
    const isArriving = ({ senderId, state }: Message) =>
      senderId !== member.userId && state === 'sent';
    const newest = page.find(isArriving);
    if (!newest) return page;
    await this.receipts.delivered(seat, member.userId, newest.sequence);
    return page.map(message =>
      isArriving(message) ? { ...message, state: 'delivered' } : message,
    );
  }

  @Post(':threadId/messages')
  @TakesMessage()
  async send(
    @AsMember() member: Member,
    @IdParam('threadId') threadId: string,
    @Body() form: MessageDto,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<SentMessage> {
    const seat = await this.seat(member, threadId);
    const content = await contentOf(form, file?.buffer);
    return this.messages.sendAsMember(seat, content);
  }

  @Get(':threadId/media/:file')
  async media(
    @AsMember() member: Member,
    @IdParam('threadId') threadId: string,
    @MessageIdParam() messageId: string,
  ): Promise<StreamableFile> {
    const seat = await this.seat(member, threadId);
    return asDownload(await this.stored.media(seat, messageId));
  }

  @Post(':threadId/receipts')
  @HttpCode(204)
  async receipt(
    @AsMember() member: Member,
    @IdParam('threadId') threadId: string,
    @Body() receipt: ReceiptDto,
  ): Promise<void> {
    await this.receipts.fromPhone(await this.seat(member, threadId), receipt);
  }

  private async seat(member: Member, threadId: string): Promise<Seat> {
    const { familyId, userId } = member;
    return found(await this.threads.seat({ familyId, userId, threadId }));
  }
}
