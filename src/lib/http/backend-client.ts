import { create, isAxiosError } from "axios";
import { TIMEOUT_MS } from "./give-up-waiting";

declare module "axios" {
  interface AxiosRequestConfig {
    /** Sends no token. */
    isAnonymous?: boolean;
  }
}

export interface BackendSession {
  baseUrl(): string;
  token(): Promise<string | null>;
  /** The backend answered 401 to a request that carried this token. */
  onRefused(token: string | null): void;
}

export function createBackendClient(session: BackendSession) {
  const client = create({ timeout: TIMEOUT_MS });

  client.interceptors.request.use(async (request) => {
    request.baseURL = session.baseUrl();
    const token = request.isAnonymous ? null : await session.token();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401 && !error.config?.isAnonymous) {
      session.onRefused(error.config?.headers.Authorization?.toString().replace("Bearer ", "") ?? null);
    }
    throw error;
  });

  return client;
}
