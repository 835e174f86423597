import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLog } from './log';

function lineFor(error) {
  const lines = [];
  createLog('error', { write: (line) => lines.push(line) }).error({ error }, 'failed');
  return lines[0];
}

describe('a logged failure', () => {
  it('gives its cause', () => {
    const cause = new Error('certificate has expired');

    expect(lineFor(new TypeError('fetch failed', { cause }))).toContain(cause.message);
  });

  it("leaves out a query's parameters", () => {
    const error = new DrizzleQueryError('select $1', ['12 Secret Lane'], new Error('timeout'));

    expect(lineFor(error)).not.toContain('Secret');
  });
});
