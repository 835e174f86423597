import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy to a throwaway database, by which a test breaks one instance's connections. */
export async function openDatabaseLine(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const links = new Set();
  let trap;

  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ ...target, noDelay: true });
    const link = { near, far, isListener: false };
    const cut = () => {
      links.delete(link);
      near.destroy();
      far.end().resume();
    };
    links.add(link);
    near.pipe(far).pipe(near);
    for (const end of [near, far]) end.on('error', cut).on('close', cut);
    near.on('data', (bytes) => {
      link.isListener ||= bytes.includes('homeport listener');
      if (trap && bytes.includes(trap.mark)) link.trap = trap;
      if (!trap || link.trap !== trap || !bytes.includes(trap.last)) return;
      trap = undefined;
      cut();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    close: () => server.close(),
    cutAll: () => links.forEach(({ near }) => near.destroy()),

    /** On the connection that sends `mark`, `last` reaches the database but is never answered. */
    cutAfter(mark, last = mark) {
      trap = { mark, last };
    },

    /** Holds back all that the listener is sent, until it is resumed or cut. */
    stallListener() {
      const { near, far } = [...links].find((link) => link.isListener);
      far.unpipe(near);
      return { resume: () => far.pipe(near), cut: () => near.destroy() };
    },
  };
}
