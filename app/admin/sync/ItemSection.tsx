import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { ResolutionDialog, type Resolutions } from './ResolutionDialog';

export interface ItemDescription extends Pick<
  ListRowProps,
  'title' | 'caption' | 'icon' | 'tone' | 'value'
> {
  /** Makes the row open a dialog with these choices. */
  resolutions?: Resolutions;
}

interface ItemSectionProps<Item> {
  label: string;
  items: readonly Item[];
  describeItem: (item: Item) => ItemDescription;
  /** An action for all items. */
  children?: ReactNode;
}

/** An outbox can hold thousands of entries, so the rows are added page by page. */
const PAGE_SIZE = 10;

/** Renders nothing without items. */
export function ItemSection<Item extends { id: string }>({
  label,
  items,
  describeItem,
  children,
}: ItemSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { isNarrow } = useLayout();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  if (items.length === 0) return null;

  const rows = items.slice(0, rowCount).map((item) => ({ id: item.id, ...describeItem(item) }));
  const openRow = rows.find(({ id }) => id === openItemId);

  return (
    <>
      <SectionLabel>{`${label} · ${formatCount(items.length)}`}</SectionLabel>
      <ListGroup>
        {rows.map(({ id, resolutions, ...rowProps }) => (
          <ListRow
            key={id}
            {...rowProps}
            icon={isNarrow ? undefined : rowProps.icon}
            hasChevron={resolutions !== undefined}
            onPress={resolutions && (() => setOpenItemId(id))}
          />
        ))}
        {items.length > rowCount && (
          <Button
            variant="text"
            label={t('sync.more', { remaining: formatCount(items.length - rowCount) })}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
      {children}
      {openRow?.resolutions && (
        <ResolutionDialog
          {...openRow.resolutions}
          title={openRow.title}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </>
  );
}
