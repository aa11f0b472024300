import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../functions/src/create-functions';
import { createDevContext } from './server/dev-context';

const context = createDevContext(initializeApp(), Date.now, ({ memberId, payload }) => {
  console.log(`Push to member ${memberId}: ${payload.title}: ${payload.body}`);
});

export = createFunctions(() => context);
