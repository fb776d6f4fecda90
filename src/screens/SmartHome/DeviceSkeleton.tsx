import type { ReactElement } from 'react';

import { useStyles } from './SmartHome.styles';
import { Skeleton, SkeletonGroup } from '../../components/shared';
import { radius } from '../../theme';

const TILE_COUNT = 4;
const TILE_HEIGHT = 70;

export function DeviceSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={180} height={20} style={styles.skeletonLine} />
      <Skeleton width={80} height={14} style={styles.skeletonLine} />
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Skeleton key={index} height={TILE_HEIGHT} radius={radius.card} />
      ))}
    </SkeletonGroup>
  );
}
