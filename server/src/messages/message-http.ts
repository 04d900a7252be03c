import { LIMITS, MEDIA_FIELD, messageId } from '@mitaine/contract';
import {
  applyDecorators,
  Param,
  StreamableFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import { found } from '../http/refusal';
import { MEDIA_TYPES, type Media } from '../media/formats';

/** For a route that takes a text as JSON, and a clip or a photo as multipart. */
export const TakesMessage = () =>
  applyDecorators(
    ApiConsumes('application/json', 'multipart/form-data'),
    UseInterceptors(
      FileInterceptor(MEDIA_FIELD, {
        limits: {
          fileSize: LIMITS.photoBytes,
          files: 1,
          fields: 8,
          fieldSize: 4 * LIMITS.messageLength,
        },
      }),
    ),
  );

/** The message's id in a path's `:file`, which is that id and an extension. */
export const MessageIdParam = () =>
  Param('file', {
    transform(file: string) {
      const [id] = file.split('.');
      return found(messageId.check(id) ? null : id);
    },
  });

export const asDownload = ({ format, content }: Media) =>
  new StreamableFile(content, { type: MEDIA_TYPES[format] });
