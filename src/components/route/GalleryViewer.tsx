import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import type { TrackImage } from '@/domain/models';
import { useImageSource } from '@/hooks/useImageSource';
import { useLayoutSize } from '@/hooks/useLayoutSize';

interface GalleryViewerProps {
  images: TrackImage[];
  initialIndex: number;
  onClose(): void;
}

export function GalleryViewer({ images, initialIndex, onClose }: GalleryViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [{ height }, onLayout] = useLayoutSize();
  const listRef = useRef<FlatList<TrackImage>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);

  function showAdjacentPage(offset: number): void {
    const index = (pageIndex + offset + images.length) % images.length;
    listRef.current?.scrollToIndex({ index, animated: false });
    setPageIndex(index);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        onAccessibilityEscape={onClose}
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        className="flex-1 bg-buttonPrimary"
      >
        <View className="flex-row items-center justify-between px-6 py-3">
          <AppText color="white" weight="medium">{`${pageIndex + 1} of ${images.length}`}</AppText>
          <IconButton icon="close" label="Close photos" onPress={onClose} />
        </View>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={images}
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          onLayout={onLayout}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item }) => <GalleryPage image={item} width={width} height={height} />}
        />
        <View className="min-h-24 flex-row items-center gap-3 px-6 py-4">
          {images.length > 1 && (
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              onPress={() => showAdjacentPage(-1)}
            />
          )}
          <AppText color="white" numberOfLines={6} className="flex-1 text-center">
            {images.at(pageIndex)?.caption}
          </AppText>
          {images.length > 1 && (
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              onPress={() => showAdjacentPage(1)}
            />
          )}
        </View>
      </View>
    </Modal>
  );
}

interface GalleryPageProps {
  image: TrackImage;
  width: number;
  height: number;
}

function GalleryPage({ image, width, height }: GalleryPageProps): ReactNode {
  const source = useImageSource(image.url);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={{ width, height }} className="justify-center gap-4">
      {source && !hasFailed ? (
        <Image
          source={source}
          contentFit="contain"
          accessibilityLabel={image.caption}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Photo imageUrl={null} className="h-56" />
          <AppText variant="caption" color="borderStrong" className="px-6 text-center">
            Download the trip to see this photo without a connection.
          </AppText>
        </>
      )}
    </View>
  );
}
