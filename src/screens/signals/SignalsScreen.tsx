import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import type {NewsItem} from '../../api/types';
import {CardSegment} from '../../components/Card';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {
  CONTENT_PADDING,
  useRefreshControl,
} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {useNews} from '../../hooks/useMarketData';
import {NewsPlaceholder} from './NewsPlaceholder';
import {NewsRow} from './NewsRow';
import {OddsCarousel} from './OddsCarousel';

export function SignalsScreen() {
  const {t} = useTranslation('signals');
  const {status, data: news = []} = useNews();
  const listRef = useRef<FlashListRef<NewsItem>>(null);
  useScrollToTop(listRef);

  return (
    <Screen kind="tab" title={t('title')}>
      <OfflineBanner source="signals" />
      <FlashList
        ref={listRef}
        data={news}
        keyExtractor={item => item.id}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === news.length - 1}>
            <NewsRow item={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <>
            <OddsCarousel />
            <SectionHeader title={t('news.title')} />
          </>
        }
        ListEmptyComponent={<NewsPlaceholder status={status} />}
        // New headlines must appear at the top, not scroll the odds out of view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={CONTENT_PADDING}
        refreshControl={useRefreshControl()}
      />
    </Screen>
  );
}
