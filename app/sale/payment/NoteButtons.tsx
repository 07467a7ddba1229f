import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BANKNOTES_CENTS } from '@/domain/quick-tender';
import { useFormat } from '@/hooks/use-format';
import { useHaptics } from '@/hooks/use-haptics';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity, type Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';

/** The colours of the euro banknotes. */
const NOTE_TONES: Record<(typeof BANKNOTES_CENTS)[number], Tone> = {
  500: 'neutral',
  1000: 'error',
  2000: 'primary',
  5000: 'warning',
  10_000: 'success',
};

export function NoteButtons({ onPress }: { onPress: (noteCents: number) => void }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatCompactMoney } = useFormat();
  const { playTap } = useHaptics();
  return (
    <View style={styles.row}>
      {BANKNOTES_CENTS.map((noteCents) => {
        const tone = NOTE_TONES[noteCents];
        const { tint, solid } = tones[tone];
        const amount = formatCompactMoney(noteCents);
        return (
          <Touchable
            key={noteCents}
            aria-label={t('sale.cash.addNote', { amount })}
            onPress={() => {
              playTap();
              onPress(noteCents);
            }}
            style={[styles.note, { backgroundColor: tint, borderColor: applyOpacity(solid, 0.4) }]}
          >
            <Text
              variant="subheading"
              weight="bold"
              color={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {amount}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  note: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
