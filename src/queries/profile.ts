import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { getProfile, type ProfileUpdate, updateProfile } from '../api/generated';
import { uploadPhoto } from '../api/uploadPhoto';
import { MINUTE_MS } from '../domain/dates';
import { useServices } from '../services/ServicesContext';
import { setProfile } from '../stores/sessionStore';
import { clearBodyPhotoCopies } from './fittings';
import { queryClient } from './queryClient';

const PROFILE_KEY = ['profile'];
/** Shorter than the life of the signed photo URLs in the profile. */
const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

const PHOTO_FIELDS = { avatar: 'avatar_path', body: 'body_photo_path' } as const;

export type ProfilePhotoPurpose = keyof typeof PHOTO_FIELDS;

async function saveProfile(body: ProfileUpdate): Promise<void> {
  const { data: profile } = await updateProfile({ body });
  // A refresh that started before the update was committed would restore the older profile.
  await queryClient.cancelQueries({ queryKey: PROFILE_KEY, exact: true });
  setProfile(profile);
}

/** Fetches the profile again, which renews its signed photo URLs. */
export function refetchProfile(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PROFILE_KEY, exact: true });
}

/** Keeps the stored profile fresh, and its `time_zone` equal to the device's. Mount it once. */
export function useProfileRefresh(): void {
  useQuery({
    queryKey: PROFILE_KEY,
    refetchInterval: REFRESH_INTERVAL_MS,
    async queryFn({ signal }) {
      const { data: profile } = await getProfile({ signal });
      setProfile(profile);
      const { timeZone } = getCalendars()[0];
      if (timeZone && timeZone !== profile.time_zone) {
        setProfile((await updateProfile({ body: { time_zone: timeZone }, signal })).data);
      }
      return null;
    },
  });
}

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileUpdate> {
  return useMutation({ mutationFn: saveProfile, scope: { id: 'profile' } });
}

/** Sets the avatar or body photo to the photo at a URI, or removes it for null. */
export function useSetProfilePhoto(
  purpose: ProfilePhotoPurpose,
): UseMutationResult<void, Error, string | null> {
  const { files, photos } = useServices();
  return useMutation({
    async mutationFn(uri) {
      const upload = uri
        ? await uploadPhoto({ files, uri: await photos.compressPhoto(uri), purpose })
        : null;
      await saveProfile({ [PHOTO_FIELDS[purpose]]: upload?.path ?? null });
      if (purpose === 'body' && uri === null) {
        await clearBodyPhotoCopies();
      }
    },
  });
}
