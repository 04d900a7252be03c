import { networkInterfaces } from 'node:os';
import { SECOND } from '@mitaine/contract';
import { Command } from 'commander';
import { interruption, portOption, runCommand } from './command-line';
import { openDemoDatabase } from './demo/demo-database';
import { openFront } from './demo/front';
import { startDemo } from './demo/start';

const STOP_WITHIN_MS = 10 * SECOND;

interface Options {
  port: number;
  database: string;
  reset?: boolean;
  lan?: boolean;
}

function phoneInstructions(demoUrl: string): string {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(each => each?.family === 'IPv4' && !each.internal);
  if (!network) return 'This computer is on no network that a phone can reach.';
  return (
    'Anyone on this network can open the demo and read its mailbox. For a development build:\n' +
    `  PUBLIC_URL=http://${network.address}:${new URL(demoUrl).port}`
  );
}

function giveUpStopping(): never {
  console.error('The demo did not stop cleanly.');
  process.exit(1);
}

const options = new Command('npm run dev --')
  .description('Runs the server, the app and simulated watches.')
  .addOption(portOption())
  .option('--database <name>', 'the database of the demo', 'mitaine_demo')
  .option('--reset', 'erase that database and seed it again')
  .option('--lan', "listen on the network, for a phone's development build")
  .parse()
  .opts<Options>();

await runCommand(async () => {
  const { port, reset, lan } = options;
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  // If a demo is already running there, stop before touching its database.
  await (await openFront(host, port)).close();

  const database = await openDemoDatabase(options.database, { reset });
  console.log('Starting. Building the app can take a minute.');
  const demo = await startDemo({
    host,
    port,
    databaseUrl: database.url,
    seed: !database.seeded,
  });
  await database.markSeeded();

  console.log(`\nMitaine is running at ${demo.url}\nCtrl-C stops it.\n`);
  if (lan) console.log(phoneInstructions(demo.url));

  await interruption();
  setTimeout(giveUpStopping, STOP_WITHIN_MS).unref();
  await demo.close();
});
