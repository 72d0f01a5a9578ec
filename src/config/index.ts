import server from './server.json';

/** The one server that a build talks to. The app never fetches a key. */
export interface BundledServer {
  /** The API's base address. */
  address: string;
  /** RSA-2048, as PEM. */
  publicKey: string;
}

/** Written by `npm run keys`. A release build stops while it is empty. */
export const bundledServer: BundledServer = server;
