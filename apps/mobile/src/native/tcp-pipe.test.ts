import { EventEmitter } from 'node:events';
import { expect, it } from 'vitest';
import { pipeOver } from './tcp-pipe';

it('writes nothing once the other phone has ended the connection', async () => {
  const written = [];
  const socket = Object.assign(new EventEmitter(), {
    destroy: () => (socket.destroyed = true),
    write(bytes, _encoding, done) {
      written.push(bytes);
      done();
    },
  });
  const pipe = pipeOver(socket);

  socket.emit('end');
  await pipe.write(Uint8Array.of(1));

  expect(written).toEqual([]);
});
