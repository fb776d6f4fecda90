import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasskeyRow } from './PasskeyRow';
import { Introduction } from '../../components/account/Introduction';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import {
  Banner,
  Button,
  Card,
  FormLayout,
  LIST_ROW_TEXT_INSET,
  Separator,
  SkeletonRows,
  Text,
} from '../../components/shared';
import { useAddPasskey, useIsPasskeySupported, usePasskeys } from '../../hooks/usePasskeys';
import { getErrorMessage } from '../../i18n/errorMessage';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });

  return (
    <FormLayout
      title={t('title')}
      leading="back"
      banner={<OfflineBanner />}
      footer={<AddPasskeyButton />}
    >
      <Introduction icon="key" title={t('hint')} message={t('description')} />
      <PasskeyList />
    </FormLayout>
  );
}

function PasskeyList(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { data: passkeys, error, refetch } = usePasskeys();

  if (!passkeys && error) {
    const retryAction = { label: t('common:retry'), onPress: () => void refetch() };
    return <Banner message={getErrorMessage(error)} action={retryAction} />;
  }

  if (!passkeys) return <SkeletonRows rowCount={2} />;

  if (passkeys.length === 0) {
    return (
      <Card>
        <Text color="textSecondary" align="center">
          {t('passkeys.emptyTitle')}
        </Text>
      </Card>
    );
  }

  return (
    <Card isPadded={false}>
      {passkeys.map((passkey, index) => (
        <Fragment key={passkey.id}>
          {index > 0 && <Separator inset={LIST_ROW_TEXT_INSET} />}
          <PasskeyRow passkey={passkey} />
        </Fragment>
      ))}
    </Card>
  );
}

function AddPasskeyButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const isSupported = useIsPasskeySupported();
  const { mutate: addPasskey, isPending, error } = useAddPasskey();

  if (!isSupported) return <Banner tone="info" icon="info" message={t('unsupported')} />;

  return (
    <>
      {error && <Banner message={getErrorMessage(error)} />}
      <Button label={t('add')} icon="plus" isLoading={isPending} onPress={addPasskey} />
    </>
  );
}
