import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/ui/Landscape';
import { useImageSource } from '@/hooks/useImageSource';

const FADE_DURATION_MS = 150;

interface PhotoProps {
  imageUrl: string | null;
  /** The accessible description. Without it the photo is decorative. */
  label?: string;
  /** Sets the size and radius. */
  className: string;
}

/** A photo over an illustration, which shows while the photo is loading, absent or unreachable. */
export function Photo({ imageUrl, label, className }: PhotoProps): ReactNode {
  const source = useImageSource(imageUrl);
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      className={clsx('overflow-hidden', className)}
    >
      <View className="absolute inset-0">
        <Landscape />
      </View>
      {source && (
        <Image source={source} transition={FADE_DURATION_MS} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
