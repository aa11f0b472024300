/** Text for the member when the device is online but a call fails. */
export const UNREACHABLE_MESSAGE = 'Couldn’t reach Briefcast. Check your connection and try again.';

/** The device is offline, or the server does not answer. */
export class ConnectionError extends Error {
  constructor() {
    super('No connection to the server');
    this.name = 'ConnectionError';
  }
}
