import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './AppSandbox.styles';
import { type SandboxOptions, useSandbox } from './useSandbox';
import { useAdapters } from '../../contexts/AdaptersProvider';
import { Banner } from '../shared';

interface AppSandboxProps extends SandboxOptions {
  onFixError: (errorMessage: string) => void;
}

/** Runs a mini app. Give it a new `key` to run other HTML or other data. */
export function AppSandbox({ onFixError, ...options }: AppSandboxProps): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const { SandboxView } = useAdapters();
  const { mount, failure, handleMessage, reloadApp } = useSandbox(options);

  const recovery =
    failure?.type === 'scriptError'
      ? { label: t('sandbox.fix'), onPress: () => onFixError(failure.message) }
      : { label: t('sandbox.reload'), onPress: reloadApp };

  return (
    <View style={styles.container}>
      {failure && (
        <Banner message={t(`sandbox.${failure.type}`)} action={recovery} style={styles.banner} />
      )}
      <SandboxView
        key={mount.token}
        html={mount.html}
        title={options.title}
        onMessage={handleMessage}
        onTerminate={reloadApp}
      />
    </View>
  );
}
