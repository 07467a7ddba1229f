import { yupResolver } from '@hookform/resolvers/yup';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { emailReceipt } from '@/core/card/email-receipt';
import { selectIsOnline } from '@/core/connection/selectors';
import { isValidEmail } from '@/domain/ticket-holder';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';

export interface EmailReceiptForm {
  control: Control<{ email: string }>;
  isDirty: boolean;
  isBusy: boolean;
  errorText: string | undefined;
  submit: () => void;
}

export function useEmailReceiptForm(orderId: string, onQueued: () => void): EmailReceiptForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const { isBusy, errorText, sendRequest } = useRequest();
  const schema = object({
    email: string().defined().trim().test('email', t('common.validation.email'), isValidEmail),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: '' },
  });

  async function queueEmail(email: string): Promise<void> {
    await dispatch(emailReceipt(orderId, email));
    showToast(t(isOnline ? 'card.email.queued' : 'card.email.queuedOffline'), { tone: 'success' });
    onQueued();
  }

  const submit = handleSubmit(({ email }) => sendRequest(() => queueEmail(email)));
  return { control, isDirty: formState.isDirty, isBusy, errorText, submit: () => void submit() };
}
