import {
  LIMITS,
  MEDIA_FIELD,
  type Message,
  type MessageDto,
  type ReceiptDto,
} from '@mitaine/contract';
import type { LocalFile } from '../../device/parts';
import type { Write } from '../outbox/edit';
import { bodyOf, type Http } from './client';

export type ThreadRef = Pick<Message, 'familyId' | 'threadId'>;

const pathOf = ({ familyId, threadId }: ThreadRef) =>
  `/families/${familyId}/threads/${threadId}`;

export const fetchMessages = (
  http: Http,
  thread: ThreadRef,
  before: string | null,
) =>
  http
    .get<Message[]>(`${pathOf(thread)}/messages`, {
      params: { before, limit: LIMITS.messagesPerPage },
    })
    .then(bodyOf);

export const postMessage = (
  thread: ThreadRef,
  body: MessageDto,
  file?: LocalFile,
): Write => ({
  method: 'POST',
  path: `${pathOf(thread)}/messages`,
  body,
  upload: file && { field: MEDIA_FIELD, file },
});

export const postReceipt = (thread: ThreadRef, body: ReceiptDto): Write => ({
  method: 'POST',
  path: `${pathOf(thread)}/receipts`,
  body,
});
