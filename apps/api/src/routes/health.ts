import { sql } from 'drizzle-orm';
import type { Api, Relay } from '../relay';

export function healthRoutes(api: Api, { db }: Relay): void {
  api.get('/health', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
}
