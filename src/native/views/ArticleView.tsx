import {useState} from 'react';
import {WebView} from 'react-native-webview';

import type {ArticleViewProps} from '../../services/nativeViews';

// The library hands a URL outside its whitelist to another app without asking.
const ALL_ORIGINS = ['*'];

export function ArticleView({
  url,
  isUrlAllowed,
  onProgress,
  onError,
}: ArticleViewProps) {
  // A link that targets a new window loads here instead of in another app.
  const [linkUrl, setLinkUrl] = useState<string | null>(null);

  return (
    <WebView
      source={{uri: linkUrl ?? url}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => isUrlAllowed(request.url)}
      onOpenWindow={({nativeEvent: {targetUrl}}) => {
        if (isUrlAllowed(targetUrl)) {
          setLinkUrl(targetUrl);
        }
      }}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      onLoadProgress={({nativeEvent}) => onProgress(nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
