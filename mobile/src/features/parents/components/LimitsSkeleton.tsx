import { SkeletonShape } from '../../../components/SkeletonShape';
import { RADIUS } from '../../../theme/metrics';

const CARD_HEIGHTS = [154, 168, 310];

export function LimitsSkeleton() {
  return CARD_HEIGHTS.map(height => (
    <SkeletonShape key={height} height={height} borderRadius={RADIUS.card} />
  ));
}
