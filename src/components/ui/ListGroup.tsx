import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.surfaceMuted },
}));
