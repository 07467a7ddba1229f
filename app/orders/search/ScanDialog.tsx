import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { CameraScanner } from '@/components/scanner/CameraScanner';
import { useHaptics } from '@/hooks/use-haptics';

interface ScanDialogProps {
  onScan: (code: string) => void;
  onClose: () => void;
}

export function ScanDialog({ onScan, onClose }: ScanDialogProps): ReactElement {
  const { t } = useTranslation();
  const { playSuccess } = useHaptics();
  return (
    <Dialog
      isVisible
      title={t('orders.search.scan')}
      onDismiss={onClose}
      footer={<Button variant="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <View style={styles.viewfinder}>
        <CameraScanner
          onScan={(code) => {
            playSuccess();
            onScan(code);
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: 340 },
});
