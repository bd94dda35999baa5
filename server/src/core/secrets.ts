import { hash, randomBytes } from 'node:crypto';

export const newId = () => randomBytes(12).toString('base64url');

/** Hex, so that it can be typed into a sensor and passed on a command line. */
export const newSecret = (bytes = 32) => randomBytes(bytes).toString('hex');

/** Secrets are random, so a fast hash is enough, and comparing hashes leaks nothing. */
export const hashSecret = (secret: string) =>
  hash('sha256', secret, 'base64url');
