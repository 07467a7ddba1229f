import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { selectPrinters } from '@/core/printing/selectors';
import type { PrinterConfig, PrinterKind } from '@/domain/api/printers';
import { useAppSelector } from '@/hooks/use-store';
import { KIND_ICONS } from './printer-text';

/** Paper printers can stand in for each other. */
const PRINTABLE_KINDS: Record<PrinterKind, PrinterKind[]> = {
  receipt: ['receipt', 'ticket'],
  ticket: ['ticket', 'receipt'],
  card: ['card'],
};

interface DefaultKindSwitchesProps {
  printer: PrinterConfig;
  onChange: (defaultKinds: PrinterKind[]) => void;
  isDisabled: boolean;
}

export function DefaultKindSwitches({
  printer: { id, kind: printerKind, defaultKinds },
  onChange,
  isDisabled,
}: DefaultKindSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const otherPrinters = useAppSelector(selectPrinters).filter((other) => other.id !== id);
  return (
    <>
      <SectionLabel>{t('printing.detail.defaults')}</SectionLabel>
      <ListGroup>
        {PRINTABLE_KINDS[printerKind].map((kind) => {
          const name = otherPrinters.find((other) => other.defaultKinds.includes(kind))?.name;
          const otherKinds = defaultKinds.filter((defaultKind) => defaultKind !== kind);
          return (
            <SwitchRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`printing.documentKinds.${kind}`)}
              caption={name && t('printing.detail.replaces', { name })}
              value={defaultKinds.includes(kind)}
              isDisabled={isDisabled}
              onChange={(isDefault) => onChange(isDefault ? [...otherKinds, kind] : otherKinds)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
