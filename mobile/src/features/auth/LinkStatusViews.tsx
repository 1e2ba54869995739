import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';

import { getErrorMessage } from '../../data/errorMessages';
import { useSessionStore } from '../../store/session';
import { Button, CardSkeleton, Column } from '../../ui';
import { AuthLayout } from './AuthLayout';

export function LinkProgressView({ title }: { title: string }) {
  return (
    <AuthLayout title={title} message="This only takes a moment.">
      <Column accessible role="progressbar" aria-label="Loading">
        <CardSkeleton />
      </Column>
    </AuthLayout>
  );
}

interface InvalidLinkViewProps {
  title: string;
  message: string;
  onClose: () => void;
}

export function InvalidLinkView({ onClose, ...heading }: InvalidLinkViewProps) {
  const isSignedIn = useSessionStore((state) => state.userId !== null);
  return (
    <AuthLayout icon={Link2Off} tone="warning" {...heading}>
      <Button label={isSignedIn ? 'Back to Dutymark' : 'Go to sign-in'} onPress={onClose} />
    </AuthLayout>
  );
}

interface LinkErrorViewProps {
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

export function LinkErrorView({ error, onRetry, onClose }: LinkErrorViewProps) {
  return (
    <AuthLayout
      icon={CloudOff}
      tone="neutral"
      title="Couldn’t open this link"
      message={getErrorMessage(error)}
    >
      <Button label="Try again" onPress={onRetry} />
      <Button label="Not now" variant="link" onPress={onClose} />
    </AuthLayout>
  );
}
