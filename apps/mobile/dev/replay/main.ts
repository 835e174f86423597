import { UserError } from '../../src/core/errors';
import { readOptions } from './options';
import { readTrace } from './read-trace';
import { replay } from './replay';

try {
  const { file, ...options } = readOptions(process.argv.slice(2));
  console.log(JSON.stringify(replay(readTrace(file), options), null, 2));
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
