import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/colorScheme';
import { SPACING } from '../../theme/metrics';
import { Card } from './Card';

/** A card that draws a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
