import type { ComponentProps, ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A row that opens a screen or a sheet. */
export function DisclosureRow(
  props: Omit<ComponentProps<typeof ListRow>, 'children'>,
): ReactNode {
  return (
    <ListRow {...props}>
      <Icon name="chevronRight" color="textSecondary" size={18} />
    </ListRow>
  );
}
