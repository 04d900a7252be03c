import { WatchMessageDto, WatchReceiptDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { fieldsOf } from '../watch-link/frame';
import { FrameRoutes } from '../watch-link/frame-routes';
import { refuseAsFrame } from '../watch-link/refuse-as-frame';
import { MessagesService } from './messages.service';
import { Receipts } from './receipts';

/** A thread's frames on the watch link. */
@Injectable()
export class WatchMessageFrames {
  constructor(
    frames: FrameRoutes,
    messages: MessagesService,
    receipts: Receipts,
  ) {
    frames.on('message.send', 'counted', (watch, frame) =>
      messages
        .sendAsWatch(watch, fieldsOf(frame, WatchMessageDto))
        .catch(refuseAsFrame('unknown_recipient')),
    );
    frames.on('message.delivered', 'inTurn', ({ watchId }, frame) => {
      const { threadId, sequence } = fieldsOf(frame, WatchReceiptDto);
      return receipts.delivered({ threadId, watchId }, null, sequence);
    });
  }
}
