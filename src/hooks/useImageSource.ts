import { skipToken, useQuery } from '@tanstack/react-query';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { type ImageSource, resolveImageSource } from '@/services/downloads/mediaSources';
import { selectUserId } from '@/store/authSlice';

export function useImageSource(imageUrl: string | null): ImageSource | null {
  const services = useServices();
  const userId = useAppSelector(selectUserId);
  const { data } = useQuery({
    queryKey: ['images', userId, imageUrl],
    queryFn: userId && imageUrl ? () => resolveImageSource(services, userId, imageUrl) : skipToken,
    // The source can hold an access token, so each mount resolves it again.
    staleTime: 0,
  });
  return data ?? null;
}
