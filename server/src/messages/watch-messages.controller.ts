import {
  WatchMessageDto,
  WatchReceiptDto,
  type Message,
} from '@mitaine/contract';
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
import { found, Refusal } from '../http/refusal';
import { fieldsOf, FrameRefusal, type PairedWatch } from '../watch-link/frame';
import { FrameRoutes } from '../watch-link/frame-routes';
import { contentOf } from './content';
import { asDownload, MessageIdParam, TakesMessage } from './message-http';
import { MessagesRepository } from './messages.repository';
import { MessagesService } from './messages.service';
import { Receipts } from './receipts';
import { ThreadsRepository } from './threads.repository';
import { asSeenByWatch, WatchDelivery } from './watch-delivery';
import { AsWatch, WatchGuard } from './watch.guard';

function refuseFrame(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  throw error.fields
    ? new FrameRefusal('invalid_frame', error.fields)
    : new FrameRefusal('unknown_recipient');
}

/** The watch's side of a thread: its frames, and the routes by which its media travels. */
@Controller('watch')
@Public()
@UseGuards(WatchGuard)
export class WatchMessagesController {
  constructor(
    frames: FrameRoutes,
    receipts: Receipts,
    delivery: WatchDelivery,
    private readonly threads: ThreadsRepository,
    private readonly stored: MessagesRepository,
    private readonly messages: MessagesService,
  ) {
    frames.on('message.send', 'inTurn', (watch, frame) =>
      this.send(watch, fieldsOf(frame, WatchMessageDto)).catch(refuseFrame),
    );
    frames.on('message.delivered', 'inTurn', async ({ watchId }, frame) => {
      const { threadId, sequence } = fieldsOf(frame, WatchReceiptDto);
      await receipts.delivered({ threadId, watchId }, null, sequence);
      delivery.wake(watchId);
    });
  }

  @Post('messages')
  @TakesMessage()
  async send(
    @AsWatch() { familyId, watchId }: PairedWatch,
    @Body() form: WatchMessageDto,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<Message> {
    const seat = found(
      await this.threads.seatWithChild({ familyId, watchId, userId: form.to }),
    );
    const content = await contentOf(form, file?.buffer);
    return asSeenByWatch(await this.messages.post(seat, null, content));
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
