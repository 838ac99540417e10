import axios, { isAxiosError } from 'axios';

import { credentialsSchema, serverConfigSchema } from '@/types/auth';

import { backendUrl } from './backendUrl';

const TIMEOUT_MS = 10_000;

/** For the routes that take no token. */
export const publicBackend = () =>
  axios.create({ baseURL: backendUrl(), timeout: TIMEOUT_MS });

export function signedInBackend(token: () => string, onRefused: () => void) {
  const backend = publicBackend();
  backend.interceptors.request.use((request) => {
    request.headers.Authorization = `Bearer ${token()}`;
    return request;
  });
  backend.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      onRefused();
    }
    throw error;
  });
  return backend;
}

export const fetchServerConfig = async () =>
  serverConfigSchema.parse((await publicBackend().get('/config')).data);

export const exchangeIdToken = async (idToken: string) =>
  credentialsSchema.parse((await publicBackend().post('/auth/google', { idToken })).data);
