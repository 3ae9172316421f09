import type { Profile, ProfileUpdate } from '@plinth/domain/account/profile';
import type { Account } from './open-account';

export async function refreshProfile({ api, profile }: Account): Promise<void> {
  const profileBeforeRequest = profile.getState();
  const serverProfile = await api.get<Profile>('/profile');
  // An update that completed during the request is newer than `serverProfile`.
  if (profile.getState() === profileBeforeRequest) profile.setState(serverProfile);
}

export async function updateProfile(
  { api, profile }: Account,
  update: ProfileUpdate,
): Promise<void> {
  profile.setState(await api.patch<Profile>('/profile', update));
}

export async function confirmPhoneNumber(
  { api, profile }: Account,
  confirmation: { phoneNumber: string; code: string },
): Promise<void> {
  profile.setState(await api.post<Profile>('/account/phone/confirm', confirmation));
}

export async function removePhoneNumber({ api, profile }: Account): Promise<void> {
  profile.setState(await api.delete<Profile>('/account/phone'));
}
