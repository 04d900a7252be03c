import type { ContactDto } from '@mitaine/contract';
import type { ItemColumns } from '../commands/commands.tables';

export interface ContactTables {
  /** One that is being removed has no `userId`, so it gives nobody a right. */
  contacts: ItemColumns & Required<ContactDto> & { familyId: string };
}
