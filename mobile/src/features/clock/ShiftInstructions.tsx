import type { Shift } from '@dutymark/domain';

import { Card, SectionHeading, Text } from '../../ui';

export function ShiftInstructions({ shift }: { shift: Shift }) {
  if (shift.instructions === null) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Instructions" />
      <Card>
        <Text selectable>{shift.instructions}</Text>
      </Card>
    </>
  );
}
