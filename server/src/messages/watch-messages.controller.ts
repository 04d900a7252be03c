import { WatchMessageDto, type Message } from '@mitaine/contract';
import {
  Body,
  Controller,
  Get,
  Post,
  UploadedFile,
  UseGuards,
  type StreamableFile,
} from '@nestjs/common';
import { Public } from '../auth/signed-in.guard';
import { IdParam } from '../http/dto.pipe';
import type { PairedWatch } from '../watch-link/frame';
import { asDownload, MessageIdParam, TakesMessage } from './message-http';
import { MessagesRepository } from './messages.repository';
import { MessagesService } from './messages.service';
import { asSeenByWatch } from './watch-delivery';
import { AsWatch, WatchGuard } from './watch.guard';

/** The routes by which a watch's media travels. */
@Controller('watch')
@Public()
@UseGuards(WatchGuard)
export class WatchMessagesController {
  constructor(
    private readonly stored: MessagesRepository,
    private readonly messages: MessagesService,
  ) {}

  @Post('messages')
  @TakesMessage()
  async send(
    @AsWatch() watch: PairedWatch,
    @Body() form: WatchMessageDto,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<Message> {
    return asSeenByWatch(
      await this.messages.sendAsWatch(watch, form, file?.buffer),
    );
  }

  @Get('threads/:threadId/media/:file')
  async media(
    @AsWatch() { watchId }: PairedWatch,
    @IdParam('threadId') threadId: string,
    @MessageIdParam() messageId: string,
  ): Promise<StreamableFile> {
    return asDownload(
      await this.stored.media({ threadId, watchId }, messageId),
    );
  }
}
