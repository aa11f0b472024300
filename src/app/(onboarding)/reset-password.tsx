export { ResetPasswordScreen as default } from '@/features/onboarding/reset-password-screen';
