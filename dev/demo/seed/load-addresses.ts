import { importAddresses } from '@mitaine/server/admin/import-addresses';
import { importText } from '../../import-text';
import { addressesCsv } from '../../plateau/addresses';
import type { Stage } from './context';

export const loadAddresses = ({ databaseUrl }: Pick<Stage, 'databaseUrl'>) =>
  importText(databaseUrl, importAddresses, addressesCsv());
