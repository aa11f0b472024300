export { SearchScreen as default } from '@/features/inbox/search-screen';
