import { SECOND_MS } from '@dutymark/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from './callFunction';
import { AppError } from './errors';

/** Stored data can be days old, so it is reported as stale sooner than a first load fails. */
const STORED_DATA_TIMEOUT_MS = 5 * SECOND_MS;

const TIMEOUT_ERROR = new AppError('unreachable', 'Timed out waiting for a server snapshot.');

export type SnapshotHandler = (data: unknown, metadata: { fromCache: boolean }) => void;

interface ListenerOptions {
  startListener: (onSnapshot: SnapshotHandler, onError: (error: Error) => void) => () => void;
  hasStoredData: () => boolean;
  onServerData: (data: unknown) => void;
  /** Called at the last moment at which the stored data is known to be current. */
  onLiveEnd: () => void;
  onErrorChange: (error: Error | null) => void;
}

/**
 * Runs a snapshot listener until the returned function is called. Reports a timeout while the
 * server does not answer, and restarts a failed listener on reconnect and on foreground.
 */
export function superviseListener({
  startListener,
  hasStoredData,
  onServerData,
  onLiveEnd,
  onErrorChange,
}: ListenerOptions): () => void {
  // `backgrounded`: the app has left the foreground since the last server snapshot. A suspended app
  // detects a lost connection only when it resumes, so the time of that loss is unknown.
  let status: 'connecting' | 'live' | 'backgrounded' | 'failed' = 'connecting';
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Outlasts a restart, because screens hide stored data only while `permission-denied` is reported.
  let listenerError: Error | null = null;

  function setStatus(nextStatus: typeof status): void {
    clearTimeout(timer);
    if (status === 'live' && nextStatus !== 'live') {
      onLiveEnd();
    }
    status = nextStatus;
  }

  function waitForServer(): void {
    const isDataUnconfirmed = status !== 'live' && hasStoredData();
    const timeoutMs = isDataUnconfirmed ? STORED_DATA_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    setStatus('connecting');
    timer = setTimeout(() => onErrorChange(listenerError ?? TIMEOUT_ERROR), timeoutMs);
  }

  const handleSnapshot: SnapshotHandler = (data, { fromCache }) => {
    // A cached snapshot can be empty or partial, so only server snapshots are stored.
    if (!fromCache) {
      setStatus(focusManager.isFocused() ? 'live' : 'backgrounded');
      listenerError = null;
      onErrorChange(null);
      onServerData(data);
    } else if (status !== 'connecting') {
      waitForServer();
    }
  };

  function handleError(error: Error): void {
    setStatus('failed');
    listenerError = error;
    onErrorChange(error);
  }

  function restartFailedListener(): void {
    if (status === 'failed') {
      waitForServer();
      stopListener = startListener(handleSnapshot, handleError);
    }
  }

  waitForServer();
  let stopListener = startListener(handleSnapshot, handleError);

  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) {
      restartFailedListener();
    } else if (status === 'live') {
      setStatus('backgrounded');
    }
  });

  const unsubscribeFromConnectivity = onlineManager.subscribe((isOnline) => {
    if (isOnline && status === 'connecting') {
      // A timeout that elapsed offline does not describe the new connection.
      onErrorChange(listenerError);
      waitForServer();
    } else if (isOnline) {
      restartFailedListener();
    }
  });

  return () => {
    clearTimeout(timer);
    stopListener();
    unsubscribeFromFocus();
    unsubscribeFromConnectivity();
  };
}
