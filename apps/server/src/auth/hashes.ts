import { createHmac, hash } from 'node:crypto';

/** For guessable values: without `secret`, a copy of the database cannot be brute-forced. */
export function computeHmac(secret: string, value: string): Buffer {
  return createHmac('sha256', secret).update(value).digest();
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
