import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './AppBuilder.styles';
import { BuildProgress } from '../../components/apps/BuildProgress';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { Button, Card, FormLayout, IconCircle, Separator, Text } from '../../components/shared';
import { useCancelBuild } from '../../hooks/useBuilds';
import type { Build } from '../../types/api';

export function ProgressStep({ build }: { build: Build }): ReactElement {
  const { t } = useTranslation('apps');
  const styles = useStyles();
  const { mutate: cancelBuild, isPending } = useCancelBuild();

  const cancelButton = (
    <Button
      variant="secondary"
      label={t('builder.cancel')}
      isLoading={isPending}
      onPress={() => cancelBuild(build.id)}
    />
  );

  return (
    <FormLayout title={t('builder.title')} banner={<OfflineBanner />} footer={cancelButton}>
      <View style={styles.introduction}>
        <IconCircle icon="tool" size={80} />
        <Text role="heading" variant="title" align="center">
          {t('builder.buildingTitle')}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('builder.buildingMessage')}
        </Text>
      </View>
      <Card>
        <BuildProgress build={build} />
        <Separator />
        <Text variant="bodySmall" color="textSecondary" numberOfLines={4}>
          {build.prompt}
        </Text>
      </Card>
    </FormLayout>
  );
}
