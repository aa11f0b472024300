export { OrganizationInvitesScreen as default } from '@/features/organization/organization-invites-screen';
