import { getConversationId } from '@domain/ids';
import { createRefusal } from '@domain/refusals';
import type { ReportSubject } from '@domain/reports';

import type { Collections } from '../collections';
import type { ServerContext } from '../server-context';
import { canViewVideo } from '../videos/view-access';
import type { ReportedContent } from './reports';

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

async function readMember({ members }: Collections, memberId: string): Promise<ReportedContent> {
  const member = (await members.doc(memberId).get()).data();
  if (!member) {
    throw createRefusal('memberUnavailable');
  }
  return {
    author_id: member.id,
    video_id: member.profile_video_id,
    subject_text: joinLines(member.display_name, member.title, member.organization, member.bio),
  };
}

async function readVideo(
  context: ServerContext,
  reporterId: string,
  videoId: string,
): Promise<ReportedContent> {
  const [canView, snapshot, attachments] = await Promise.all([
    canViewVideo(context, reporterId, videoId),
    context.collections.videos.doc(videoId).get(),
    context.collections.getAttachments(videoId).orderBy('position').get(),
  ]);
  const video = snapshot.data();
  if (!canView || !video) {
    throw createRefusal('videoUnavailable');
  }
  const attachmentLines = attachments.docs
    .map((snapshot) => snapshot.data())
    .map((attachment) => (attachment.type === 'link' ? attachment.url : attachment.file_name));
  return {
    author_id: video.owner_id,
    video_id: videoId,
    subject_text: joinLines(video.title, video.body, ...attachmentLines),
  };
}

async function readMessage(
  collections: Collections,
  conversationId: string,
  messageId: string,
): Promise<ReportedContent> {
  const message = (await collections.getMessages(conversationId).doc(messageId).get()).data();
  if (!message) {
    throw createRefusal('messageUnavailable');
  }
  return {
    author_id: message.sender_id,
    video_id: message.video_id,
    subject_text: message.text ?? '',
  };
}

/** Throws a Refusal if `subject` does not exist or the reporter cannot see it. */
export function readReportedContent(
  context: ServerContext,
  reporterId: string,
  subject: ReportSubject,
): Promise<ReportedContent> {
  switch (subject.type) {
    case 'member':
      return readMember(context.collections, subject.memberId);
    case 'video':
      return readVideo(context, reporterId, subject.videoId);
    case 'message': {
      const conversationId = getConversationId(reporterId, subject.senderId);
      return readMessage(context.collections, conversationId, subject.messageId);
    }
  }
}
