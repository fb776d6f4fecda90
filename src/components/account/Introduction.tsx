import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './Introduction.styles';
import { IconCircle, Text, type IconName } from '../shared';

interface IntroductionProps {
  icon: IconName;
  title: string;
  message: ReactNode;
}

/** The centred icon, heading and sentence at the top of an account page or sheet. */
export function Introduction({ icon, title, message }: IntroductionProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={64} />
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
