import type { ServerConfig } from '@/types/auth';

export interface IdentityProvider {
  /** Null when the person backs out. */
  getIdToken(config: ServerConfig): Promise<string | null>;
  forget(): Promise<unknown>;
}
