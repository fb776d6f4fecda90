import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './Bubble.styles';
import type { Message } from '../../types/api';

interface BubbleProps {
  sender: Message['role'];
  children: ReactNode;
}

export function Bubble({ sender, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bubble, styles[sender]]}>{children}</View>;
}
