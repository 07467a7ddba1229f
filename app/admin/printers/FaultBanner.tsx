import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { PrintFault } from '@/core/printing/print-job';
import type { PrinterConnection } from '@/domain/api/printers';
import { describeRemedy, isFixableInSettings } from './printer-text';

interface FaultBannerProps {
  fault: PrintFault;
  connection: PrinterConnection;
}

/** Says what is wrong with a printer and what to do about it. */
export function FaultBanner({ fault, connection }: FaultBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        title={t(`printing.faults.${fault}`)}
        message={describeRemedy(t, fault, connection)}
      />
      {isFixableInSettings(fault, connection) && (
        <Button
          variant="text"
          label={t('printing.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}
