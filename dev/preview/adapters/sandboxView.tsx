import { type ReactElement, useEffect, useRef } from 'react';

import type { SandboxViewProps } from '../../../src/adapters/sandboxView';

// The object that react-native-webview injects on a phone.
const WEB_VIEW_BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
</script>`;

/** Adds no restriction of its own, so browser tests measure the isolation of `html` alone. */
export function BrowserSandboxView({ html, title, onMessage }: SandboxViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function forwardMessage(event: MessageEvent<unknown>): void {
      if (event.source === frameRef.current?.contentWindow && typeof event.data === 'string') {
        onMessage(event.data);
      }
    }

    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={title}
      srcDoc={html + WEB_VIEW_BRIDGE}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
