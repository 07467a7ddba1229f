import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';
import { createTextSchema } from '@/app/admin/form-schemas';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import { signInOrganiser } from '@/core/session/organiser-sign-in';
import { emailSchema } from '@/domain/api/fields';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';

export function LoginCard({ email = '' }: { email?: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isBusy, errorText, sendRequest } = useRequest();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(
      object({
        email: createTextSchema(t).test(
          'format',
          t('common.validation.email'),
          (text) => emailSchema.safeParse(text).success,
        ),
        password: string().required(t('common.validation.required')),
      }),
    ),
    defaultValues: { email, password: '' },
  });
  const submitForm = handleSubmit((login) => sendRequest(() => dispatch(signInOrganiser(login))));

  return (
    <Card style={styles.card}>
      {errorText ? <Banner tone="error" title={errorText} /> : null}
      <FormTextField
        control={control}
        name="email"
        label={t('accounts.login.email')}
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('accounts.login.password')}
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('accounts.signIn')} isBusy={isBusy} onPress={submitForm} />
      <Text variant="caption" color="muted" align="center">
        {t('accounts.login.help')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg + spacing.xs },
});
