import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { GalleryViewer } from '@/components/route/GalleryViewer';
import { AppText } from '@/components/ui/AppText';
import { Photo } from '@/components/ui/Photo';
import type { TrackImage } from '@/domain/models';

/** A strip of captioned photos that runs to the screen's edges. A tap opens one full screen. */
export function Gallery({ images }: { images: TrackImage[] }): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View className="-mx-6">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2.5 px-6">
          {images.map((image, index) => (
            <Pressable
              key={image.id}
              role="button"
              aria-label={`Photo ${index + 1} of ${images.length}: ${image.caption}`}
              onPress={() => setOpenIndex(index)}
              className="w-[152px] gap-1.5 active:opacity-70"
            >
              <Photo imageUrl={image.url} className="h-[104px] rounded-xl" />
              <AppText variant="caption" numberOfLines={2}>
                {image.caption}
              </AppText>
            </Pressable>
          ))}
        </View>
      </ScrollView>
      {openIndex !== null && (
        <GalleryViewer
          images={images}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
