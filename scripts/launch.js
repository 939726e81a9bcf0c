// Every npm script starts here. This file and `launcher/` are plain JavaScript with no
// dependencies, because they run on Node 20 and before anything is installed.
import { delimiter, dirname } from 'node:path';
import { ensureDependencies } from './launcher/dependencies.js';
import { fetchNode, NODE_MAJOR } from './launcher/node.js';
import { Failure, run } from './launcher/processes.js';
import { ROOT } from './launcher/project.js';
import { stopWithParent } from './launcher/tether.js';

// npm cannot pass on a SIGKILL.
if (process.env['npm_lifecycle_event']) stopWithParent(process.ppid);
process.chdir(ROOT);

const [command = '', ...args] = process.argv.slice(2);
try {
  if (Number.parseInt(process.versions.node) < NODE_MAJOR) {
    const node = await fetchNode();
    const PATH = `${dirname(node)}${delimiter}${process.env['PATH']}`;
    await run(node, ['scripts/launch.js', command, ...args], { env: { PATH } });
  } else {
    await ensureDependencies();
    const { runCommand } = await import('./commands.ts');
    await runCommand(command, args);
  }
} catch (error) {
  if (!(error instanceof Failure)) throw error;
  if (error.message) console.error(error.message);
  process.exitCode = error.exitCode;
}
