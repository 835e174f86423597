import { customType } from 'drizzle-orm/pg-core';

/** Bytes in the database, and base64 in the code and on the wire. */
export const ciphertext = customType<{ data: string; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (text) => Buffer.from(text, 'base64'),
  fromDriver: (bytes) => bytes.toString('base64'),
});

/** A time counted from 1970. It comes from the relay's clock, never from the database's. */
export const epoch = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});
