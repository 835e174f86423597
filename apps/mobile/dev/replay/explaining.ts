import { UserError } from '../../src/core/errors';

/** Runs one step of reading the input, and says of its failure where the fault lies. */
export function explaining<Value>(where: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw error instanceof Error ? new UserError(`${where}: ${error.message}`) : error;
  }
}
