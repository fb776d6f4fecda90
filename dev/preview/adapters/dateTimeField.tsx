import type { ReactElement } from 'react';

import type { DateTimeFieldProps } from '../../../src/adapters/dateTimeField';
import { radius, sizes, spacing, typography, useTheme } from '../../../src/theme';
import { createTextBinding } from '../../adapters/dateTimeField';

export function BrowserDateTimeField(props: DateTimeFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { text, setText } = createTextBinding(props);

  return (
    <input
      type={props.mode}
      aria-label={props.label}
      value={text}
      onChange={(event) => setText(event.target.value)}
      style={{
        height: sizes.touchTarget,
        padding: `0 ${spacing.sm}px`,
        border: 'none',
        borderRadius: radius.sm,
        background: colors.inset,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: typography.bodySmall.fontFamily,
        fontSize: typography.bodySmall.fontSize,
      }}
    />
  );
}
