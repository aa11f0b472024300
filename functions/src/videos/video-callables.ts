import { completeUpload } from '../media/complete-upload';
import { deleteUpload } from '../media/delete-upload';
import { getMediaUrls } from '../media/get-media-urls';
import { processVideo } from '../media/process-video';
import { startUpload } from '../media/start-upload';
import { verifyAttachment } from '../media/verify-attachment';
import { createShareLink } from '../share/create-share-link';
import { revokeShareLink } from '../share/revoke-share-link';
import { setShareLinkExpiry } from '../share/set-share-link-expiry';
import { cancelSend } from './cancel-send';
import { deleteVideo } from './delete-video';
import { markVideoViewed } from './mark-video-viewed';
import { removeFromInbox } from './remove-from-inbox';
import { sendVideo } from './send-video';
import { setProfileVideo } from './set-profile-video';
import { setReaction } from './set-reaction';

export const VIDEO_CALLABLES = {
  startUpload,
  completeUpload,
  deleteUpload,
  verifyAttachment,
  processVideo,
  getMediaUrls,
  sendVideo,
  cancelSend,
  deleteVideo,
  markVideoViewed,
  setReaction,
  removeFromInbox,
  setProfileVideo,
  createShareLink,
  setShareLinkExpiry,
  revokeShareLink,
};
