import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { buildSandboxDocument } from '../../utils/sandbox/document';
import { parseSandboxMessage, type SandboxFailure } from '../../utils/sandbox/messages';
import {
  applyWrites,
  exceedsQuota,
  type StoredValues,
  type ValueWrite,
} from '../../utils/sandbox/storedValues';

export interface SandboxOptions {
  appHtml: string;
  title: string;
  initialValues: StoredValues;
  /** Receives each accepted write, and all values after it. */
  onWrite: (write: ValueWrite, values: StoredValues) => void;
}

interface SandboxMount {
  token: string;
  html: string;
}

interface Sandbox {
  mount: SandboxMount;
  failure: SandboxFailure | null;
  handleMessage: (data: string) => void;
  reloadApp: () => void;
}

/** Keeps one document until `reloadApp`, so that neither a write nor a render restarts the app. */
export function useSandbox({ appHtml, title, initialValues, onWrite }: SandboxOptions): Sandbox {
  function createMount(storedValues: StoredValues): SandboxMount {
    const token = randomUUID();
    return { token, html: buildSandboxDocument({ appHtml, title, storedValues, token }) };
  }

  const valuesRef = useRef(initialValues);
  const startedMountRef = useRef<SandboxMount>(null);
  const [mount, setMount] = useState(() => createMount(initialValues));
  const [failure, setFailure] = useState<SandboxFailure | null>(null);

  function handleWrite(write: ValueWrite): void {
    const values = applyWrites(valuesRef.current, [write]);
    if (write.value !== null && exceedsQuota(values)) {
      setFailure({ type: 'quotaExceeded' });
      return;
    }

    const previousLength = valuesRef.current.get(write.key)?.length ?? 0;
    if (failure?.type === 'quotaExceeded' && (write.value?.length ?? 0) < previousLength) {
      setFailure(null);
    }

    valuesRef.current = values;
    onWrite(write, values);
  }

  // A WebView that loads its document again runs the app with the data embedded at mount, and the
  // app's next write would replace everything entered since.
  function handleHostStart(): void {
    if (startedMountRef.current === mount) {
      reloadApp();
    }
    startedMountRef.current = mount;
  }

  function handleMessage(data: string): void {
    const message = parseSandboxMessage(data, mount.token);
    if (message?.type === 'write') {
      handleWrite({ key: message.key, value: message.value });
    } else if (message?.type === 'hostStart') {
      handleHostStart();
    } else if (message) {
      setFailure(message);
    }
  }

  function reloadApp(): void {
    setFailure(null);
    setMount(createMount(valuesRef.current));
  }

  return { mount, failure, handleMessage, reloadApp };
}
