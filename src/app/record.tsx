export { VideoRecorderScreen as default } from '@/features/recorder/video-recorder-screen';
