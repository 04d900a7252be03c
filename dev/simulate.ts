import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@mitaine/contract';
import { Command, InvalidArgumentError, Option } from 'commander';
import moment from 'moment-timezone';
import { Advice, portOption, runCommand } from './command-line';
import { TIME_ZONE, WATCH_KEYS, type WatchKey } from './demo/family';
import { openReplay, type Refusals, type Replay } from './demo/replay';
import { lengthMs, onDate, stamped } from './traces/date-trace';
import { readTrace, type TracePoint } from './traces/read-trace';

interface Options {
  trace: string;
  speed: number;
  day?: string;
  watch?: WatchKey;
  port: number;
}

function parseSpeed(text: string): number {
  const speed = Number(text);
  if (Number.isFinite(speed) && speed > 0) return speed;
  throw new InvalidArgumentError('A speed is a number above 0.');
}

function parseDay(text: string): string {
  if (moment(text, 'YYYY-MM-DD', true).isValid()) return text;
  throw new InvalidArgumentError('A day is a date written YYYY-MM-DD.');
}

async function playLive(replay: Replay, trace: TracePoint[], speed: number) {
  const minutes = Math.ceil(lengthMs(trace) / speed / MINUTE);
  console.log(`At ${speed} times life, this takes about ${minutes} min.`);

  const startMs = Date.now();
  const refusals: Refusals = [];
  for (const point of trace) {
    const dueMs = startMs + (point.t * SECOND) / speed;
    await sleep(Math.max(1, dueMs - Date.now()));
    refusals.push(...(await replay.send([stamped(point, Date.now())])));
  }
  return refusals;
}

function report(refusals: Refusals): void {
  const count = (code: string | null) =>
    refusals.filter(refusal => refusal === code).length;
  console.log(`The server took ${count(null)} of ${refusals.length} fixes.`);

  const codes = [...new Set(refusals)].filter(code => code !== null);
  if (codes.length > 0) {
    const counts = codes.map(code => `${count(code)} as ${code}`);
    throw new Advice(`It refused ${counts.join(', ')}.`);
  }
}

const options = new Command('npm run simulate --')
  .description('Replays a recorded day through a watch of the running demo.')
  .requiredOption('--trace <file>', 'a {t, lat, lng, accuracyM, source} a line')
  .option('--speed <times>', 'play live, this much faster', parseSpeed, 60)
  .addOption(
    new Option('--day <date>', 'send as the backlog of one of the last 7 days')
      .argParser(parseDay)
      .conflicts('speed'),
  )
  .addOption(
    new Option('--watch <name>', 'lea by default, noah with --day').choices(
      WATCH_KEYS,
    ),
  )
  .addOption(portOption())
  .parse()
  .opts<Options>();

await runCommand(async () => {
  // Noah's week has the empty day.
  const { day, speed, port, watch = day ? 'noah' : 'lea' } = options;
  const trace = await readTrace(options.trace);
  const demoUrl = `http://127.0.0.1:${port}`;
  const replay = await openReplay(demoUrl, watch, day ? 'backlog' : 'live');

  console.log(`Sending ${trace.length} fixes through the watch "${watch}".`);
  const refusals = day
    ? await replay.send(onDate(trace, day, TIME_ZONE))
    : await playLive(replay, trace, speed);
  replay.close();
  report(refusals);
});
