import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ON_BRAND_COLOR, themes } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const FRAME_CORNERS =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22' +
  'M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';

interface ViewfinderOverlayProps {
  /** Undefined for a camera without a light. */
  isTorchOn?: boolean;
  onToggleTorch: () => void;
  onSwitchCamera: () => void;
}

/** The frame and controls over the camera image. They look the same in both color schemes. */
export function ViewfinderOverlay(props: ViewfinderOverlayProps): ReactElement {
  const { isTorchOn, onToggleTorch, onSwitchCamera } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <View style={styles.frameArea}>
        <Svg aria-hidden viewBox="0 0 100 100" style={styles.frame}>
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke={ON_BRAND_COLOR}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="caption" weight="semibold" align="center" style={styles.hintText}>
          {t('checkIn.scanner.hint')}
        </Text>
      </View>
      <View style={styles.controls}>
        <OverlayButton
          icon="camera-reverse-outline"
          label={t('checkIn.scanner.switchCamera')}
          onPress={onSwitchCamera}
        />
        {isTorchOn !== undefined && (
          <OverlayButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'checkIn.scanner.torchOff' : 'checkIn.scanner.torchOn')}
            onPress={onToggleTorch}
          />
        )}
      </View>
    </View>
  );
}

function OverlayButton(props: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={props.label} onPress={props.onPress} style={styles.button}>
      <Ionicons aria-hidden name={props.icon} size={22} color={ON_BRAND_COLOR} />
    </Touchable>
  );
}

const { backdrop } = themes.dark.colors;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', padding: spacing.md },
  frameArea: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  frame: { width: '62%', height: '80%', maxWidth: 320 },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: backdrop,
  },
  hintText: { color: ON_BRAND_COLOR },
  controls: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.sm },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: backdrop,
  },
});
