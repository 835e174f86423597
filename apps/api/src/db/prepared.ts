import type { Queryable } from './database';

/**
 * Prepares a query once for the pool, and once for each connection that runs it in a transaction.
 * It is for the busiest queries, which cost less to run than to build and plan.
 */
export function prepared<Query>(
  name: string,
  build: (db: Queryable) => { prepare(name: string): Query },
): (db: Queryable) => Query {
  const bySession = new WeakMap<object, Query>();
  return (db) => {
    const query = bySession.get(db._.session) ?? build(db).prepare(name);
    bySession.set(db._.session, query);
    return query;
  };
}
