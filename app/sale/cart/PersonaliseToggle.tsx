import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SwitchRow } from '@/components/SwitchRow';
import { setHolders } from '@/core/cart/edit-cart';
import { selectIsCartEmpty, selectIsPersonalised } from '@/core/cart/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { useSaleNavigation } from '../use-sale-navigation';
import { useCartEdit } from './use-cart-edit';

export function PersonaliseToggle(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useSaleNavigation();
  const editCart = useCartEdit();
  const isCartEmpty = useAppSelector(selectIsCartEmpty);
  const isPersonalised = useAppSelector(selectIsPersonalised);
  const [isConfirming, setIsConfirming] = useState(false);
  const openForm = (): void => navigation.navigate('Personalise');

  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <SwitchRow
        title={t('sale.cart.personalise')}
        leading={<Icon name="person-outline" size={22} />}
        value={isPersonalised}
        isDisabled={isCartEmpty}
        onChange={(isOn) => (isOn ? openForm() : setIsConfirming(true))}
        style={styles.row}
      />
      {isPersonalised && (
        <IconButton
          icon="create-outline"
          color="primary"
          label={t('sale.cart.editNames')}
          onPress={openForm}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('sale.cart.removeNamesTitle')}
        message={t('sale.cart.removeNamesMessage')}
        confirmLabel={t('common.remove')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          editCart(setHolders({}));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  row: { flex: 1, minHeight: 52, paddingHorizontal: 0 },
});
