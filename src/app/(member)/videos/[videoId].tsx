export { VideoDetailScreen as default } from '@/features/video-detail/video-detail-screen';
