import { parseArgs } from 'node:util';
import { APP_PATH, PRODUCT_NAME } from '@coursemate/contract';
import { startApp } from './app.ts';
import { systemClock } from './platform/clock.ts';
import { readConfig } from './platform/config.ts';
import { createLogger } from './platform/logger.ts';
import { StartupError } from './platform/startup-error.ts';
import { findSampleSignIn } from './workflows/sample-campus/index.ts';

const USAGE = `Usage: npm run cli -- <command>

  start   Migrate the database, then serve the API and the app
  help    Show this

Settings come from the environment; see docs/settings.md.`;

const print = (text: string) => void process.stdout.write(`${text}\n`);

async function start(lanAddress: string | undefined): Promise<void> {
  const config = readConfig(process.env, lanAddress);
  const logger = createLogger(config.logLevel, process.stderr);
  const app = await startApp({ config, clock: systemClock, logger, print });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void app.stop());
  }

  const sample = config.sampleData && (await findSampleSignIn(app.context));
  const lines = [
    `${PRODUCT_NAME} is running at ${app.context.publicUrl()}${APP_PATH}/`,
    sample && `Sample campus: sign in as ${sample.email} with the password ${sample.password}`,
    !app.context.ffmpeg &&
      'ffmpeg was not found, so videos get no poster and are served at full size',
    !config.smtpUrl && `Mail is printed here and saved in ${config.dataDir}/mail`,
  ];
  print(`\n${lines.filter(Boolean).join('\n')}\n`);
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    strict: false,
    options: { lan: { type: 'string' } },
  });
  const [command = 'help'] = positionals;
  if (command === 'start') await start(typeof values.lan === 'string' ? values.lan : undefined);
  else if (command === 'help') print(USAGE);
  else throw new StartupError(`There is no command "${command}". Run npm run cli -- help.`);
}

try {
  await main();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
