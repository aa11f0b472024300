import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Collections } from './collections';
import type { MediaStore } from './media/media-store';
import type { PushService } from './push/push-service';

/** Everything that an entry point hands to the handlers. */
export interface ServerContext {
  auth: Auth;
  firestore: Firestore;
  collections: Collections;
  mediaStore: MediaStore;
  pushService: PushService;
  /** The public address of the share page, without a token. */
  shareBaseUrl: string;
  getTimeMs(): number;
}

/** The part of the context that the operator commands also have. */
export type DatabaseContext = Pick<ServerContext, 'firestore' | 'collections' | 'getTimeMs'>;
