import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { WizardStepProps } from '@/core/navigation/printer-routes';
import { createPrinterDraft } from '@/core/printing/setup';
import { PRINTER_KINDS } from '@/domain/api/printers';
import { useAppDispatch } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { KIND_ICONS } from '../printer-text';
import { StepLayout } from './StepLayout';

export function KindStep({ navigation }: WizardStepProps<'KindStep'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <StepLayout name="kind">
      {PRINTER_KINDS.map((kind) => (
        <ListGroup key={kind}>
          <ListRow
            hasChevron
            leading={<IconBadge icon={KIND_ICONS[kind]} size={52} />}
            title={t(`printing.kinds.${kind}`)}
            caption={t(`printing.wizard.kind.captions.${kind}`)}
            style={styles.option}
            onPress={() =>
              navigation.navigate('ConnectionStep', { printer: dispatch(createPrinterDraft(kind)) })
            }
          />
        </ListGroup>
      ))}
      <Text variant="caption" color="muted">
        {t('printing.wizard.kind.note')}
      </Text>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 92, paddingHorizontal: spacing.lg },
});
