import type { CommandOutcome } from '@mitaine/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { keys } from '../services/cache/keys';

/** What the watch made of a command, once its `command.ack` has come. */
export const useCommandOutcome = (commandId?: string) =>
  useQuery<CommandOutcome>({
    queryKey: keys.command(commandId),
    queryFn: skipToken,
  }).data;
