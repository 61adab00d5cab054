import { useQuery } from '@tanstack/react-query';
import type { ProfilePhoto } from '@wayfellow/core/contracts/images';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '@/hooks/appContext';
import { createProfilePhotosQuery } from '@/queries/profilePhotos';

const PhotoUrlsContext = createContext<Map<string, string> | undefined>(undefined);

function mapUrlsByUserId(photos: ProfilePhoto[]): Map<string, string> {
  return new Map(photos.map(({ userId, imageUrl }) => [userId, imageUrl]));
}

/** One query observer for all avatars. It reads the cache, which the account keeps fresh. */
export function ProfilePhotoProvider({ children }: { children: ReactNode }): ReactElement {
  const query = useQuery({
    ...createProfilePhotosQuery(useAccount()),
    enabled: false,
    select: mapUrlsByUserId,
  });
  return <PhotoUrlsContext value={query.data}>{children}</PhotoUrlsContext>;
}

/** Undefined when the member has no photo that the viewer may see. */
export function useProfilePhotoUrl(userId: string): string | undefined {
  return use(PhotoUrlsContext)?.get(userId);
}
