import {
  SkeletonShape,
  SkeletonUserLine,
} from '../../../components/SkeletonShape';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { RADIUS } from '../../../theme/metrics';

export function PostSkeleton() {
  return (
    <SurfaceCard>
      <SkeletonUserLine />
      <SkeletonShape height={400} borderRadius={RADIUS.photo} />
      <SkeletonShape width="70%" height={14} />
    </SurfaceCard>
  );
}
