import type { ReactElement } from 'react';

import { useStyles } from './SectionHeading.styles';
import { Text } from './Text';
import type { ColorName } from '../../theme';

interface SectionHeadingProps {
  title: string;
  color?: ColorName;
}

export function SectionHeading({
  title,
  color = 'textSecondary',
}: SectionHeadingProps): ReactElement {
  const styles = useStyles();

  return (
    <Text role="heading" variant="bodySmall" weight="semiBold" color={color} style={styles.heading}>
      {title}
    </Text>
  );
}
