import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { darkTheme } from '../../stylesheets/theme';
import { IconButton, Text } from '../common';
import type { ScreenProps } from '../navigation';
import { ViewerOverlay } from './ViewerOverlay';
import { PhotoPage, VideoPage } from './ViewerPages';

/** The current page and its neighbours. Each holds a full-resolution bitmap. */
const MOUNTED_PAGE_COUNT = 3;
const PAGE_GAP = 16;
const MAX_ZOOM_SCALE = 4;

export function MediaViewerScreen({
  navigation,
  route,
}: ScreenProps<'MediaViewer'>) {
  const { items, initialIndex } = route.params;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageSize, setPageSize] = useState({ width, height });
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const currentItem = items[currentIndex]!;

  function showItem(index: number) {
    galleryRef.current?.setIndex(index);
    setCurrentIndex(index);
  }

  function recordFailure(mediaId: string) {
    setFailedIds(ids => [...ids, mediaId]);
  }

  function renderPage({ id, kind }: typeof currentItem, index: number) {
    if (failedIds.includes(id)) {
      return <View />;
    }
    return kind === 'photo' ? (
      <PhotoPage
        mediaId={id}
        pageSize={pageSize}
        label={t('media.names.photo', { position: index + 1 })}
        onError={() => recordFailure(id)}
      />
    ) : (
      <VideoPage mediaId={id} pageSize={pageSize} />
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.bar}>
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View
        style={styles.pages}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
      >
        <Gallery
          ref={galleryRef}
          data={items}
          keyExtractor={item => item.id}
          renderItem={renderPage}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          gap={PAGE_GAP}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setCurrentIndex}
        />
        <ViewerOverlay
          key={currentItem.id}
          item={currentItem}
          hasFailed={failedIds.includes(currentItem.id)}
          onError={() => recordFailure(currentItem.id)}
          onRetry={() => setFailedIds([])}
        />
      </View>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          color="onPrimary"
          label={t('media.viewer.previous')}
          disabled={currentIndex === 0}
          onPress={() => showItem(currentIndex - 1)}
        />
        <Text color="onPrimary" weight="medium" aria-live="polite">
          {t('media.viewer.position', {
            position: currentIndex + 1,
            itemCount: items.length,
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          color="onPrimary"
          label={t('media.viewer.next')}
          disabled={currentIndex === items.length - 1}
          onPress={() => showItem(currentIndex + 1)}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  pages: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
});
