import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Separator } from './Separator';

/** A card of separated rows, for short lists. `GroupedList` is the virtualized form. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator isInset />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
