import express from 'express';
import { once } from 'node:events';

import { LOOPBACK_HOST } from '../../dev/addresses';
import { handleShareRequest } from '../../functions/src/share/handle-share-request';
import { addFileCleanup } from './cleanup';
import { testContext } from './test-server';

// The handler runs in this process, so it follows `testClock`.
const server = express()
  .use((request, response) => handleShareRequest(testContext, request, response))
  .listen(0, LOOPBACK_HOST);
const listening = once(server, 'listening');

beforeAll(() => listening);
addFileCleanup(async () => server.close().closeAllConnections());

export function getSharePageUrl(token: string) {
  return `http://${LOOPBACK_HOST}:${server.address().port}/share/${token}`;
}
