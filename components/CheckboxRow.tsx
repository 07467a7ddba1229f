import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'role' | 'aria-checked' | 'leading'> {
  isChecked: boolean;
  onPress: () => void;
}

/** One of several options that can be chosen together. */
export function CheckboxRow({ isChecked, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? 'primary' : 'muted'}
          size={24}
        />
      }
    />
  );
}
