import 'reflect-metadata';
import { program } from 'commander';
import { readSomeSettings } from '../config/settings';
import { fail } from '../fail';
import { describeRotation, rotateKeys } from '../privacy/keys/rotate-keys';
import { describeImport, importAddresses } from './import-addresses';
import { importWatches } from './import-watches';
import { progress, say } from './terminal';
import { withDatabase } from './with-database';

const settings = () =>
  readSomeSettings(process.env, ['DATABASE_URL', 'DATA_KEYS']);

program.name('npm run admin --').description("The operator's commands.");

program
  .command('import-watches')
  .description('load factory stock')
  .argument('<file>', 'a CSV file with the columns imei, pairingCode, secret')
  .action(async (file: string) => {
    const { added, skipped } = await withDatabase(settings().DATABASE_URL, db =>
      importWatches(db, file, progress('rows read')),
    );
    say(`Watches added: ${added}. Already in stock: ${skipped}.`);
  });

program
  .command('import-addresses')
  .description('add street addresses')
  .argument(
    '<path>',
    'the National Address Register (zip or folder), or OpenAddresses CSV (plain or gzipped)',
  )
  .action(async (path: string) => {
    const report = await withDatabase(settings().DATABASE_URL, db =>
      importAddresses(db, path, progress('rows read')),
    );
    say(describeImport(report));
  });

program
  .command('rotate-keys')
  .description('encrypt everything anew under the first of DATA_KEYS')
  .action(async () => {
    const { DATABASE_URL, DATA_KEYS } = settings();
    const rotation = await withDatabase(DATABASE_URL, db =>
      rotateKeys(db, DATA_KEYS, progress('values encrypted anew')),
    );
    say(describeRotation(DATA_KEYS, rotation));
    if (rotation.obstacles.length > 0) process.exitCode = 1;
  });

program.parseAsync().catch(fail);
