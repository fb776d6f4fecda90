import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './AgendaSkeleton.styles';
import { Card, Skeleton, SkeletonGroup } from '../shared';

const ROW_COUNTS_BY_DAY = [3, 2];

export function AgendaSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      {ROW_COUNTS_BY_DAY.map((rowCount, dayIndex) => (
        <View key={dayIndex} style={styles.day}>
          <Skeleton width={80} height={14} />
          <Card>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                <Skeleton width={56} height={16} />
                <Skeleton height={16} style={styles.title} />
              </View>
            ))}
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}
