import { createHash, createHmac } from 'node:crypto';

/** SHA-256 in hex. */
export const hashText = (text: string) => createHash('sha256').update(text).digest('hex');

/** HMAC-SHA-256 in hex. */
export const computeHmac = (key: string, text: string) => createHmac('sha256', key).update(text).digest('hex');
