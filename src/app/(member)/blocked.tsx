export { BlockedMembersScreen as default } from '@/features/moderation/blocked-members-screen';
