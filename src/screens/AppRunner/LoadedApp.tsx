import { type ReactElement, useReducer, useState } from 'react';
import { View } from 'react-native';

import { useStyles } from './AppRunner.styles';
import { useImprovement } from './hooks/useImprovement';
import { ImprovementNotice } from './ImprovementNotice';
import { ImproveSheet } from './ImproveSheet';
import { RunnerToolbar } from './RunnerToolbar';
import { RunningApp } from './RunningApp';
import { VersionsSheet } from './VersionsSheet';
import type { AppData, MiniAppDetail } from '../../types/api';

interface LoadedAppProps {
  app: MiniAppDetail;
  data: AppData;
  /** Opens Improve with an instruction to fix this error. */
  scriptError?: string;
}

export function LoadedApp({ app, data, scriptError }: LoadedAppProps): ReactElement {
  const styles = useStyles();
  const improvement = useImprovement(app.id, scriptError);
  const [isVersionsOpen, setIsVersionsOpen] = useState(false);
  const [restartCount, restartApp] = useReducer((count: number) => count + 1, 0);

  return (
    <>
      <RunnerToolbar
        app={app}
        onImprove={improvement.openSheet}
        onShowVersions={() => setIsVersionsOpen(true)}
      />
      <View style={styles.body}>
        <ImprovementNotice improvement={improvement} />
        <RunningApp
          key={`${app.currentVersionId}:${restartCount}`}
          app={app}
          data={data}
          onRestart={restartApp}
          onFixError={improvement.proposeFix}
        />
      </View>
      <ImproveSheet improvement={improvement} />
      <VersionsSheet app={app} isOpen={isVersionsOpen} onClose={() => setIsVersionsOpen(false)} />
    </>
  );
}
