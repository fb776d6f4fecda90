import type { ReactElement } from 'react';

import { useStyles } from './MessageListSkeleton.styles';
import { radius } from '../../theme';
import { Skeleton, SkeletonGroup } from '../shared';

export function MessageListSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup style={styles.bubbles}>
      <Skeleton width="55%" height={48} radius={radius.card} style={styles.userBubble} />
      <Skeleton width="80%" height={120} radius={radius.card} />
      <Skeleton width="40%" height={48} radius={radius.card} style={styles.userBubble} />
      <Skeleton width="70%" height={72} radius={radius.card} />
    </SkeletonGroup>
  );
}
