export { useAttentionCount } from './use-attention-count';
