import { hash, verify } from '@node-rs/argon2';
import { AUTH_LIMITS } from '@tankwatt/contract';
import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

/** Uses the library's default, Argon2id. NFKC makes a password equal on every keyboard. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function generateCode(): string {
  return String(randomInt(10 ** AUTH_LIMITS.codeLength)).padStart(AUTH_LIMITS.codeLength, '0');
}

export function calculateHmac(secret: string, fields: readonly string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(fields)).digest('hex');
}
