import { yupResolver } from '@hookform/resolvers/yup';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { parseNetworkAddress, parsePort } from '@/domain/network-address';
import type { TcpAddress } from '@/services/transport/transport';

export interface NetworkAddressForm {
  control: Control<{ host: string; port: string }>;
  submit: () => void;
}

/** A port attached to the host, as in "192.168.1.50:9100", takes precedence over the port field. */
export function useNetworkAddressForm(
  initialAddress: TcpAddress,
  onSubmit: (address: TcpAddress) => void,
): NetworkAddressForm {
  const { t } = useTranslation();
  const schema = object({
    host: string()
      .defined()
      .test('host', t('printing.address.hostError'), (text) => parseNetworkAddress(text) !== null),
    port: string()
      .defined()
      .test('port', t('printing.address.portError'), (text, { parent }) =>
        Boolean(parseNetworkAddress(parent.host)?.port ?? parsePort(text)),
      ),
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { host: initialAddress.host, port: String(initialAddress.port) },
  });

  const submit = handleSubmit((values) => {
    const address = parseNetworkAddress(values.host);
    const port = address?.port ?? parsePort(values.port);
    if (!address || !port) return;
    reset({ host: address.host, port: String(port) });
    onSubmit({ host: address.host, port });
  });

  return { control, submit: () => void submit() };
}
