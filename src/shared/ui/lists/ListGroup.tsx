import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { SectionTitle } from '../layout/SectionTitle';
import { Card } from '../primitives/Card';
import { Divider } from '../primitives/Divider';

/** Puts a divider between its direct children. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider isInset />}
        {row}
      </Fragment>
    ));
}

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A few rows in one card. `GroupedList` is the virtualized equivalent. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.group}>
      {!!title && <SectionTitle title={title} />}
      <Card style={styles.card}>
        <DividedRows>{children}</DividedRows>
      </Card>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    card: { gap: 0, padding: 0, overflow: 'hidden' },
  });
