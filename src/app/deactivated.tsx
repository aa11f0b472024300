export { DeactivatedScreen as default } from '@/features/onboarding/deactivated-screen';
