import { routes } from '../../core/contract';
import { useApiQuery } from './useApi';
import { useUser } from './useUser';

/** The signed-in user's photo, as a JPEG in base64. */
export function useProfilePhoto(): string | undefined {
  const hasPhoto = useUser().profilePhotoRef !== null;
  return useApiQuery(routes.profilePhoto, {}, { enabled: hasPhoto }).data?.photo ?? undefined;
}
