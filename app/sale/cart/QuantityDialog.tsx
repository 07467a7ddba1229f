import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { TextField } from '@/components/TextField';
import { setQuantity } from '@/core/cart/edit-cart';
import { type Offer, parseQuantity } from '@/domain/cart';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch } from '@/hooks/use-store';
import { useCartRefusalText } from './use-cart-edit';

interface QuantityDialogProps {
  offer: Offer;
  initialQuantity: number;
  onClose: () => void;
}

/** Sets the number of tickets for a group with one entry instead of many taps. */
export function QuantityDialog(props: QuantityDialogProps): ReactElement {
  const { offer, initialQuantity, onClose } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney, formatTime } = useFormat();
  const getRefusalText = useCartRefusalText();
  const [text, setText] = useState(initialQuantity > 0 ? String(initialQuantity) : '');
  const [error, setError] = useState<string>();

  const submit = (): void => {
    const quantity = parseQuantity(text);
    if (quantity === null) return setError(t('sale.quantity.invalid'));
    const refusal = dispatch(setQuantity(offer, quantity));
    return refusal ? setError(getRefusalText(refusal)) : onClose();
  };

  return (
    <FormDialog
      isVisible
      title={offer.categoryName}
      message={`${formatTime(offer.slotStartsAt)} · ${formatMoney(offer.priceCents)}`}
      submitLabel={t('sale.quantity.submit')}
      onSubmit={submit}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('sale.quantity.label')}
        inputMode="numeric"
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
}
