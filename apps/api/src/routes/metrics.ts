import { Refusal } from '@homeport/shared';
import fastifyMetrics from 'fastify-metrics';
import { hashToken } from '../auth/tokens';
import type { Api, Relay } from '../relay';

/** Series are labelled by route pattern and status alone, never by an id or an address. */
export async function addMetrics(api: Api, relay: Relay, token: string): Promise<void> {
  await api.register(fastifyMetrics, {
    endpoint: null,
    clearRegisterOnInit: true,
    routeMetrics: { enabled: { histogram: true, summary: false } },
  });
  const { Gauge, register } = api.metrics.client;

  function addGauge(name: string, help: string, read: () => number): void {
    const gauge = new Gauge({ name, help, collect: (): void => gauge.set(read()) });
  }

  const { db, sockets, feed, pointWriter } = relay;
  addGauge('homeport_sockets', 'Connected phones.', sockets.count);
  addGauge('homeport_listening', '1 while news is heard.', () => Number(feed.isListening()));
  addGauge('homeport_point_queue', 'Uploads waiting to be stored.', pointWriter.queueLength);
  addGauge('homeport_pool_queue', 'Queries waiting to start.', () => db.$client.waitingCount);

  api.get('/metrics', async ({ headers }, reply) => {
    // Comparing hashes gives nothing away by its timing.
    if (hashToken(headers.authorization ?? '') !== hashToken(`Bearer ${token}`)) {
      throw new Refusal('unauthorized', 'Send METRICS_TOKEN as a bearer token.');
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
