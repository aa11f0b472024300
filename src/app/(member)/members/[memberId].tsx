export { MemberProfileScreen as default } from '@/features/profile/member-profile-screen';
