export { AttentionDetailScreen } from './AttentionDetailScreen';
export { AttentionListScreen } from './AttentionListScreen';
export { useAttentionCount } from './use-attention-count';
