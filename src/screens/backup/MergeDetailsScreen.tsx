export { MergeReviewScreen as MergeDetailsScreen } from './MergeReviewScreen';
