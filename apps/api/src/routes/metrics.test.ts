import { describe, expect, it } from 'vitest';
import { connectedPair } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const METRICS_TOKEN = 'a-token-for-the-scraper';

describe('metrics', () => {
  const relay = createTestRelay({ settings: { METRICS_TOKEN } });

  async function scrape() {
    const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
    return (await fetch(`${relay.url}/metrics`, { headers })).text();
  }

  it('count the connected phones', async () => {
    await connectedPair(relay.url);

    expect(await scrape()).toContain('homeport_sockets 2\n');
  });

  it('are refused to a phone', async () => {
    const { ada } = await connectedPair(relay.url);

    expect(await ada.get('/metrics')).toMatchObject({ status: 401 });
  });

  it('name a route by its pattern', async () => {
    const { path, ada } = await connectedPair(relay.url);

    await ada.get(path);

    expect(await scrape()).toContain('route="/v1/circles/:circleId"');
  });

  it('hold no id or address', async () => {
    const { path, ada } = await connectedPair(relay.url);

    await Promise.all([ada.get(`${path}?afterTs=0`), ada.get(`${path}/no-such-route`)]);

    expect(await scrape()).not.toMatch(/[\da-f]{8}-[\da-f]{4}|127\.0\.0\.1/);
  });
});
