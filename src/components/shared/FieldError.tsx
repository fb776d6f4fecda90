import type { ReactElement } from 'react';

import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="bodySmall" color="error">
      {message}
    </Text>
  );
}
