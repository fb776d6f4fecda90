import type { ReactElement } from 'react';

import type { DateTimeFieldProps } from '../../../src/adapters/dateTimeField';
import { radius, sizes, spacing, typography, useTheme } from '../../../src/theme';
import { createTextBinding } from '../../adapters/dateTimeField';

// Both inputs fit on one line of a 320-point screen.
const INPUT_WIDTHS = { date: 120, time: 102 };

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
        width: INPUT_WIDTHS[props.mode],
        padding: `0 ${spacing.xs}px 0 ${spacing.sm}px`,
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
