import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const readKey = (name: string): string => readFileSync(join(__dirname, 'keys', name), 'utf8');

export const DEV_PUBLIC_KEY = readKey('public.pem');
export const DEV_PRIVATE_KEY = readKey('private.pem');
/** Too short for a production server to accept. */
export const DEV_ROOT_SECRET = 'development only';
