import type { ComponentProps } from 'react';

import { Avatar, ListRow, Text } from '../../ui';

interface PersonRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'actions' | 'onPress' | 'children'
> {
  person: { name: string; email: string };
}

export function PersonRow({ person: { name, email }, children, ...rowProps }: PersonRowProps) {
  return (
    <ListRow title={name} leading={<Avatar name={name} />} {...rowProps}>
      <Text variant="caption" tone="muted">
        {email}
      </Text>
      {children}
    </ListRow>
  );
}
