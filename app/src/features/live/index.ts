export { BatchJoinLiveBanners, JoinLiveBanner } from './JoinLiveBanner';
