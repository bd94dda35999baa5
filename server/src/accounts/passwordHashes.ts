import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// One of OWASP's Argon2id settings. Blocks this large go back to the system when freed.
const COST = { memoryCost: 47_104, timeCost: 1, parallelism: 1 };

// A crowd signing in must leave a core, and the memory, for alerts.
const inTurn = pLimit(1);

/** Keyboards differ in how they encode accents. */
const canonical = (password: string) => password.normalize('NFC');

export const hashPassword = (password: string) =>
  inTurn(() => hash(canonical(password), COST));

/** Takes as long without a stored hash, so the time does not tell who has an account. */
export async function matchesPassword(password: string, stored?: string) {
  if (stored === undefined) {
    await hashPassword(password);
    return false;
  }
  return inTurn(() => verify(stored, canonical(password)));
}
