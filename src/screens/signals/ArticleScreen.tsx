import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import type {StackScreenProps} from '../../navigation/routes';

/** The bar starts visible, before the first progress event. */
const INITIAL_PROGRESS = 0.08;

export function ArticleScreen({route}: StackScreenProps<'Article'>) {
  const {url, publisher} = route.params;
  const {t} = useTranslation(['signals', 'common']);
  const {views, allowsHttpArticles} = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasError, setHasError] = useState(false);

  function isUrlAllowed(candidate: string): boolean {
    return (allowsHttpArticles ? /^https?:\/\//i : /^https:\/\//i).test(
      candidate,
    );
  }

  function reloadArticle() {
    setProgress(INITIAL_PROGRESS);
    setHasError(false);
  }

  function renderBody() {
    if (!isUrlAllowed(url)) {
      return (
        <EmptyState
          icon="shield-alert-outline"
          title={t('article.insecureTitle')}
          message={t('article.insecureMessage')}
        />
      );
    }
    if (hasError) {
      return (
        <EmptyState
          icon="web-off"
          title={t('article.errorTitle')}
          message={t('article.errorMessage')}>
          <Button label={t('common:retry')} onPress={reloadArticle} />
        </EmptyState>
      );
    }
    return (
      <View style={styles.article}>
        <views.ArticleView
          url={url}
          isUrlAllowed={isUrlAllowed}
          onProgress={setProgress}
          onError={() => setHasError(true)}
        />
        {progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label={t('common:loading')}
            style={styles.progress}>
            <ProgressBar ratio={progress} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Screen kind="modal" title={publisher}>
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: {flex: 1},
  progress: {position: 'absolute', width: '100%'},
});
