import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useStyles } from './AppBuilder.styles';
import { useDescriptionForm } from './hooks/useDescriptionForm';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import {
  Banner,
  Button,
  Card,
  Chip,
  FormLayout,
  IconButton,
  TextField,
} from '../../components/shared';
import { MAX_APP_NAME_LENGTH, MAX_PROMPT_LENGTH } from '../../config/miniAppLimits';
import { useCancelBuild } from '../../hooks/useBuilds';
import type { Build } from '../../types/api';

const IDEAS = ['budget', 'quiz', 'habits'] as const;

interface DescriptionStepProps {
  /** A failed or cancelled build, whose description and name fill the form. */
  previousBuild?: Build;
}

export function DescriptionStep({ previousBuild }: DescriptionStepProps): ReactElement {
  const { t } = useTranslation(['apps', 'common']);
  const styles = useStyles();
  const form = useDescriptionForm(previousBuild);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  // The footer moves above the keyboard, where its banner would cover the description.
  const footer = (
    <>
      {form.failureMessage && !isKeyboardVisible ? <Banner message={form.failureMessage} /> : null}
      <Button
        label={form.failureMessage ? t('common:retry') : t('builder.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <FormLayout
      title={t('builder.title')}
      banner={<OfflineBanner />}
      footer={footer}
      trailing={previousBuild?.status === 'failed' && <DiscardButton buildId={previousBuild.id} />}
    >
      <TextField
        variant="card"
        multiline
        label={t('builder.description')}
        placeholder={t('builder.descriptionPlaceholder')}
        hint={t('builder.descriptionLength', {
          length: form.description.length,
          maxLength: MAX_PROMPT_LENGTH,
        })}
        error={form.descriptionError}
        maxLength={MAX_PROMPT_LENGTH}
        value={form.description}
        onChangeText={form.setDescription}
      />
      <Card title={t('builder.ideasTitle')}>
        <View style={styles.ideas}>
          {IDEAS.map((idea) => (
            <Chip
              key={idea}
              role="button"
              label={t(`ideas.${idea}.label`)}
              isSelected={form.description === t(`ideas.${idea}.description`)}
              onPress={() => form.applyIdea(t(`ideas.${idea}.description`))}
            />
          ))}
        </View>
      </Card>
      <TextField
        variant="card"
        label={t('builder.name')}
        placeholder={t('builder.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_APP_NAME_LENGTH}
        value={form.name}
        onChangeText={form.setName}
      />
    </FormLayout>
  );
}

function DiscardButton({ buildId }: { buildId: string }): ReactElement {
  const { t } = useTranslation('apps');
  const navigation = useNavigation();
  const { mutate: cancelBuild } = useCancelBuild();

  function discardBuild(): void {
    cancelBuild(buildId);
    navigation.goBack();
  }

  return <IconButton icon="trash-2" label={t('builder.discard')} onPress={discardBuild} />;
}
