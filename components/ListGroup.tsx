import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { radii } from '@/theme/layout';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  /** `plain` has the dividers without the card. */
  variant?: 'card' | 'plain';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Rows with a divider between them. */
export function ListGroup({ variant = 'card', style, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  return variant === 'plain' ? (
    <View style={style}>{rows}</View>
  ) : (
    <Card style={[styles.group, style]}>{rows}</Card>
  );
}

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of the `ListGroup` card, for virtualised lists. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
