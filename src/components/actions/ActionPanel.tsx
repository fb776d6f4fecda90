import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionChoices } from './ActionChoices';
import { ActionDetails } from './ActionDetails';
import { useStyles } from './ActionPanel.styles';
import type { ActionController } from './types';
import { Banner, Button, IconCircle, PermissionCard, Text } from '../shared';

interface ActionPanelProps {
  controller: ActionController;
}

/** A proposed action with its buttons: the content of the sheet, and of Talk Mode's card. */
export function ActionPanel({ controller }: ActionPanelProps): ReactElement {
  const styles = useStyles();
  const {
    status,
    icon,
    title,
    sentence,
    details = [],
    choices,
    warning,
    requestError,
  } = controller;

  return (
    <View style={styles.panel}>
      {status === 'needsPermission' ? (
        <PermissionCard icon={icon} title={title} message={sentence} />
      ) : (
        <>
          <View style={styles.header}>
            <IconCircle
              icon={icon}
              tone={status === 'unavailable' ? 'warning' : 'accent'}
              size={48}
            />
            <Text role="heading" variant="title" weight="semiBold" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text variant="subtitle" weight="regular">
            {sentence}
          </Text>
        </>
      )}

      {details.length > 0 && <ActionDetails details={details} />}
      {choices.length > 0 && (
        <ActionChoices
          label={title}
          choices={choices}
          selectedId={controller.selectedChoiceId}
          onSelect={controller.selectChoice}
          disabled={status === 'running'}
        />
      )}
      {warning ? <Banner message={warning} tone="warning" icon="alert-triangle" /> : null}
      {requestError ? <Banner message={requestError} /> : null}

      <ActionButtons controller={controller} />
    </View>
  );
}

function ActionButtons({ controller }: ActionPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, recovery, confirm, cancel } = controller;
  const isConfirmable = status !== 'needsPermission' && status !== 'unavailable';

  return (
    <View style={styles.buttons}>
      <Button
        label={status === 'unavailable' ? t('close') : t('cancel')}
        variant="secondary"
        disabled={status === 'running'}
        onPress={cancel}
        style={styles.button}
      />
      {recovery && <Button {...recovery} style={styles.button} />}
      {isConfirmable && (
        <Button
          label={t('confirm')}
          isLoading={status === 'loading' || status === 'running'}
          disabled={status !== 'ready'}
          onPress={confirm}
          style={styles.button}
        />
      )}
    </View>
  );
}
