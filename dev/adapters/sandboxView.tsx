import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SandboxViewProps } from '../../src/adapters/sandboxView';

export const SANDBOX_TEST_ID = 'sandbox';

/** Runs no script. Tests read the props from the element and call its handlers. */
export function FakeSandboxView(props: SandboxViewProps): ReactElement {
  return <View testID={SANDBOX_TEST_ID} {...props} />;
}
