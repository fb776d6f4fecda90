import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Introduction } from './Introduction';
import { useStyles } from './PasskeyOfferSheet.styles';
import { useAddPasskey, useShouldOfferPasskey } from '../../hooks/usePasskeys';
import { getErrorMessage } from '../../i18n/errorMessage';
import { Banner, Button, Sheet } from '../shared';

export function PasskeyOfferSheet(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const styles = useStyles();
  const shouldOffer = useShouldOfferPasskey();
  const { mutate: addPasskey, data: isAdded, error, isPending } = useAddPasskey();
  const [isDeclined, setIsDeclined] = useState(false);

  return (
    <Sheet
      isOpen={shouldOffer && !isDeclined && !isAdded}
      label={t('offerTitle')}
      onClose={() => setIsDeclined(true)}
    >
      <Introduction icon="key" title={t('offerTitle')} message={t('description')} />
      {error && <Banner message={getErrorMessage(error)} />}
      <View style={styles.buttons}>
        <Button label={t('add')} isLoading={isPending} onPress={addPasskey} />
        <Button label={t('offerDecline')} variant="text" onPress={() => setIsDeclined(true)} />
      </View>
    </Sheet>
  );
}
