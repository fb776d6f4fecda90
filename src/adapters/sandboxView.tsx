import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

export interface SandboxViewProps {
  /** The result of `buildSandboxDocument`. A different value reloads the mini app. */
  html: string;
  title: string;
  onMessage: (data: string) => void;
  /** The system ended the web content process. The view stays blank until it is remounted. */
  onTerminate: () => void;
}

export type SandboxViewAdapter = ComponentType<SandboxViewProps>;

const SANDBOX_URL_PATTERN = /^about:(blank|srcdoc(#.*)?)$/;

// The library passes a URL that fails originWhitelist to Linking.openURL without asking
// onShouldStartLoadWithRequest, so a narrower list would open external links.
const ALL_ORIGINS = ['*'];

// The library warns whenever this prop's identity changes.
const NO_DATA_DETECTORS: WebViewProps['dataDetectorTypes'] = ['none'];

export function NativeSandboxView({
  html,
  title,
  onMessage,
  onTerminate,
}: SandboxViewProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      // Without baseUrl the document is an insecure context, which has no camera or microphone API.
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => SANDBOX_URL_PATTERN.test(url)}
      // Without a handler, Android opens a popup in a WebView that has none of these restrictions.
      onOpenWindow={() => undefined}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      mediaCapturePermissionGrantType="deny"
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      geolocationEnabled={false}
      // By default, showing any window resets the status bar to its style at mount.
      autoManageStatusBarEnabled={false}
      bounces={false}
      overScrollMode="never"
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
