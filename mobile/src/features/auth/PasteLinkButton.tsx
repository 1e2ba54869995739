import { useState } from 'react';

import { PasteLinkSheet } from '../../components/PasteLinkSheet';
import { Button } from '../../ui';

export function PasteLinkButton({ label }: { label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} variant="link" onPress={() => setIsOpen(true)} />
      <PasteLinkSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
