import type { ApiClient } from './client';
import {
  getOperator,
  getProfile,
  updateProfile,
  type OperatorContact,
  type ProfileUpdate,
  type UserProfile,
} from './generated';

export async function fetchProfile(client: ApiClient): Promise<UserProfile> {
  const { data } = await getProfile({ client });
  return data;
}

export async function sendProfileChanges(
  client: ApiClient,
  changes: ProfileUpdate,
): Promise<UserProfile> {
  const { data } = await updateProfile({ client, body: changes });
  return data;
}

export async function fetchOperator(client: ApiClient): Promise<OperatorContact> {
  const { data } = await getOperator({ client });
  return data;
}
