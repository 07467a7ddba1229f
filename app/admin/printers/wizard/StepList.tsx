import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { PrinterDraft } from '@/core/navigation/printer-routes';
import { describeConnection } from '../printer-text';
import { listStepNames, type StepName } from './steps';

const ICONS: Record<StepName, IconName> = {
  kind: 'print-outline',
  connection: 'git-network-outline',
  test: 'document-text-outline',
  defaults: 'star-outline',
  drawer: 'cash-outline',
};

interface StepListProps {
  currentName: StepName;
  printer: PrinterDraft | undefined;
}

/** The wizard's steps, each finished one with its result. */
export function StepList({ currentName, printer }: StepListProps): ReactElement {
  const { t } = useTranslation();
  const stepNames = listStepNames(printer);
  const results: Partial<Record<StepName, string>> | undefined = printer && {
    kind: t(`printing.kinds.${printer.kind}`),
    connection: printer.connection && describeConnection(t, printer.connection),
    test: t(`printing.paperWidths.columns${printer.columnCount}`),
    defaults: printer.defaultKinds.map((kind) => t(`printing.documentKinds.${kind}`)).join(', '),
  };

  return (
    <ListGroup>
      {stepNames.map((name, index) => {
        const isDone = index < stepNames.indexOf(currentName);
        const openTone = name === currentName ? 'primary' : 'neutral';
        return (
          <ListRow
            key={name}
            icon={isDone ? 'checkmark' : ICONS[name]}
            tone={isDone ? 'success' : openTone}
            title={t(`printing.wizard.stepNames.${name}`)}
            caption={isDone ? results?.[name] : undefined}
            isSelected={name === currentName}
          />
        );
      })}
    </ListGroup>
  );
}
