import { parseArgs } from 'node:util';
import { z } from 'zod';
import { soak } from './soak';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    events: { type: 'string', default: '101000' },
  },
});
const events = z.coerce.number().int().positive().parse(values.events);

void soak({ seed: values.seed, events, circles: 2, roundsPerFault: 20 }).then((report) => {
  console.log(JSON.stringify({ seed: values.seed, ...report }, null, 2));
  process.exitCode = report.findings.length > 0 ? 1 : 0;
});
