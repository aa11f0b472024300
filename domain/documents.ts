/** The Firestore documents that the app reads. Each `*_at` field is milliseconds since 1970. */
import type { PushRegistration } from './push';
import type { FixedReason } from './refusals';
import type { SearchTerms } from './search-terms';
import type { Reaction, VideoKind } from './videos';

export type MemberRole = 'member' | 'admin';

/** `members/{auth uid}`: the part of a member that other members may read. */
export interface Member {
  id: string;
  auth_uid: string;
  /** Empty until Profile setup is saved. */
  display_name: string;
  /** `display_name` without case and accents; it orders the directory. */
  sort_name: string;
  title: string | null;
  organization: string | null;
  bio: string | null;
  profile_video_id: string | null;
  /** Set if the member joined with an organization's code, which verifies `organization`. */
  organization_id: string | null;
  role: MemberRole;
  status: 'active' | 'deactivated' | 'deleting';
  /** Empty until Profile setup is saved. */
  search_terms: SearchTerms;
  created_at: number;
}

/** `accounts/{auth uid}`: the part of a member that only they may read. */
export interface Account {
  invites_left: number;
  push_token: string | null;
  push_platform: PushRegistration['platform'] | null;
  notify_videos: boolean;
  notify_messages: boolean;
  blocked_member_ids: string[];
  /** If true, an organization's admin cannot reactivate the member. */
  deactivated_by_operator?: boolean;
}

/** `organizations/{id}` */
export interface Organization {
  id: string;
  name: string;
  created_at: number;
}

/** `invites/{code}` */
export interface Invite {
  code: string;
  issued_by: string | null;
  used_by: string | null;
  status: 'open' | 'used' | 'revoked' | 'expired';
  /** An organization's codes do not count against the issuer's allowance. */
  organization_id: string | null;
  role: MemberRole;
  /** The client-generated id of the call that issued the code. */
  request_id: string | null;
  created_at: number;
  expires_at: number;
}

export type VideoStatus = 'draft' | 'uploading' | 'processing' | 'ready' | 'failed' | 'deleted';

/** `videos/{id}` */
export interface Video {
  id: string;
  owner_id: string;
  kind: VideoKind;
  title: string;
  body: string;
  duration_ms: number;
  /** Display size, after rotation. */
  width: number;
  height: number;
  media_key: string;
  thumb_key: string;
  status: VideoStatus;
  reply_to: string | null;
  created_at: number;
  /** Null until the video is sent or published as a profile video. */
  sent_at: number | null;
  /** Null until the video is processed. */
  codec: 'avc' | 'hevc' | null;
  /** While `processing`, the time after which another call may process the video. */
  processing_deadline_at: number | null;
  /** Why a failed or deleted video cannot be sent. Null after a failure that a retry can mend. */
  refusal_reason: FixedReason | null;
}

interface AttachmentBase {
  id: string;
  video_id: string;
  position: number;
}

export interface FileAttachment extends AttachmentBase {
  type: 'image' | 'document';
  media_key: string;
  file_name: string;
  mime: string;
  size_bytes: number;
}

export interface LinkAttachment extends AttachmentBase {
  type: 'link';
  url: string;
}

/** `videos/{video id}/attachments/{id}` */
export type Attachment = FileAttachment | LinkAttachment;

/** `deliveries/{video id}_{recipient id}`: one Inbox row. The sender has one too. */
export interface Delivery {
  video_id: string;
  recipient_id: string;
  owner_id: string;
  created_at: number;
  viewed_at: number | null;
  /** False after "Remove from my Inbox". */
  in_inbox: boolean;
  reaction: Reaction | null;
  reply_to: string | null;
  /** The owner of the video in `reply_to`. */
  reply_to_owner_id: string | null;
  /** The recipients of the same send; for the sender, the recipients of every send. */
  recipient_ids: string[];
  owner_name: string;
  title: string;
  duration_ms: number;
  attachment_count: number;
  /** Words of `title` and `owner_name`. */
  search_terms: SearchTerms;
  /** Maintained on the sender's delivery only. */
  watched_count: number;
  /** Maintained on the sender's delivery only; null without an unrevoked share link. */
  link_view_count: number | null;
}

/** `share_links/{token}` */
export interface ShareLink {
  token: string;
  video_id: string;
  owner_id: string;
  created_at: number;
  expires_at: number | null;
  revoked: boolean;
  view_count: number;
}

export interface LastMessage {
  id: string;
  /** Null if the sender deleted their account. */
  sender_id: string | null;
  text: string | null;
  /** The title is read from the viewer's delivery, so that deleting the video removes it. */
  video_id: string | null;
}

/** `conversations/{the two member ids, sorted}` */
export interface Conversation {
  id: string;
  member_a: string;
  member_b: string;
  member_ids: string[];
  last_message: LastMessage;
  last_message_at: number;
  unread_counts: Record<string, number>;
  /** The members whose unread count is above 0. */
  unread_member_ids: string[];
}

/** `conversations/{conversation id}/messages/{id}` */
export interface Message {
  id: string;
  conversation_id: string;
  /** Null if the sender deleted their account. */
  sender_id: string | null;
  text: string | null;
  video_id: string | null;
  /** Strictly increasing within a conversation. */
  created_at: number;
  read_at: number | null;
}
