/** The device is offline, or the server does not answer. */
export class ConnectionError extends Error {
  constructor() {
    super('No connection to the server');
    this.name = 'ConnectionError';
  }
}
