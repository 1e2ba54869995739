import type { ComponentProps } from 'react';

import { Avatar, ListRow, Text } from '../../ui';

interface PersonRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'actions' | 'onPress' | 'children'
> {
  person: { name: string; email: string };
}

/** An email has no spaces to wrap at, so it is truncated to one line. */
export function PersonRow({ person: { name, email }, children, ...rowProps }: PersonRowProps) {
  return (
    <ListRow title={name} leading={<Avatar name={name} />} {...rowProps}>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {email}
      </Text>
      {children}
    </ListRow>
  );
}
