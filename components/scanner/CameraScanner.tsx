import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { themes } from '@/theme/colors';
import { radii } from '@/theme/layout';
import { createRepeatFilter } from './repeat-filter';
import { ScannerNotice } from './ScannerNotice';
import { ViewfinderOverlay } from './ViewfinderOverlay';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface CameraScannerProps {
  /** Called once per code, however long it stays in view. */
  onScan: (code: string) => void;
  /** Keeps the image but reports nothing. */
  isPaused?: boolean;
}

/** Fills its parent, and asks for the permission. The camera runs while this is mounted. */
export function CameraScanner({ onScan, isPaused = false }: CameraScannerProps): ReactElement {
  const { t } = useTranslation();
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [repeatFilter] = useState(createRepeatFilter);
  const [isFrontCamera, setIsFrontCamera] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  function reportCode({ data }: { data: string }): void {
    if (repeatFilter.acceptCode(data, performance.now(), isPaused)) onScan(data);
  }

  if (!permission) return <View style={styles.viewfinder} />;
  if (!permission.granted && permission.canAskAgain) {
    return (
      <ScannerNotice
        icon="camera-outline"
        title={t('checkIn.scanner.permissionTitle')}
        message={t('checkIn.scanner.permissionMessage')}
        action={{ label: t('checkIn.scanner.allow'), onPress: () => void requestPermission() }}
      />
    );
  }
  if (!permission.granted) {
    return (
      <ScannerNotice
        icon="camera-outline"
        tone="warning"
        title={t('checkIn.scanner.deniedTitle')}
        message={t('checkIn.scanner.deniedMessage')}
        action={{
          label: t('checkIn.scanner.openSettings'),
          onPress: () => void Linking.openSettings(),
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <ScannerNotice
        icon="videocam-off-outline"
        tone="warning"
        title={t('checkIn.scanner.failedTitle')}
        message={t('checkIn.scanner.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      <CameraView
        facing={isFrontCamera ? 'front' : 'back'}
        enableTorch={isTorchOn && !isFrontCamera}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={reportCode}
        onMountError={() => {
          setHasFailed(true);
          setIsFrontCamera(false);
        }}
        style={StyleSheet.absoluteFill}
      />
      <ViewfinderOverlay
        isTorchOn={isFrontCamera ? undefined : isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onSwitchCamera={() => setIsFrontCamera(!isFrontCamera)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: themes.dark.colors.onPrimary,
  },
});
