import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<
  ListRowProps,
  'role' | 'aria-checked' | 'trailing' | 'hasChevron'
> {
  isSelected: boolean;
  onPress: () => void;
}

/** One of several options that exclude each other. */
export function RadioRow(rowProps: RadioRowProps): ReactElement {
  const { isSelected } = rowProps;
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'muted'}
          size={24}
        />
      }
    />
  );
}
