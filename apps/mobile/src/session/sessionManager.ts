import { createApiClient, readResponse, type ApiClient, type ApiError, type User } from '../api';
import { getLocale } from '../i18n';
import type { Services, StoredTokens } from '../native';
import { eraseUserData, migrateDatabase, Observable, ValueStore } from '../storage';
import type { Feature } from './feature';
import { openSession, type Session } from './openSession';
import { createQueryClient } from './queryClient';

export const USER_QUERY_KEY = ['me'];

const DEVICE_OWNER_ID = 'device';

/** Opens and closes the session of the user who holds the device. */
export class SessionManager extends Observable {
  readonly anonymousApi: ApiClient;
  readonly anonymousQueryClient = createQueryClient();
  private session: Session | null = null;

  private constructor(
    private readonly services: Services,
    private readonly features: Feature[],
    /** Preferences that outlast a sign-out. */
    readonly deviceValues: ValueStore
  ) {
    super();
    this.anonymousApi = createApiClient({ ...services, getLocale });
  }

  /** Resumes the stored session without a request, so that the app opens offline. */
  static async open(services: Services, features: Feature[]): Promise<SessionManager> {
    await migrateDatabase(services.database);
    const deviceValues = await ValueStore.open(services.database, DEVICE_OWNER_ID);
    const manager = new SessionManager(services, features, deviceValues);
    const tokens = await services.tokenStore.load();
    if (tokens) manager.session = await manager.createSession(tokens);
    return manager;
  }

  readonly getSession = (): Session | null => this.session;

  async signIn(email: string, code: string): Promise<User> {
    const { user, ...tokenPair } = await readResponse(
      this.anonymousApi.POST('/auth/verify', { body: { email, code } })
    );
    const tokens = { ...tokenPair, userId: user.id };
    await this.services.tokenStore.save(tokens);
    const session = await this.createSession(tokens);
    session.queryClient.setQueryData(USER_QUERY_KEY, user);
    this.setSession(session);
    return user;
  }

  /** Erases the user's data from the device. Works offline. */
  async signOut(): Promise<void> {
    if (!this.session) return;
    const { refreshToken } = this.session.credentials.getTokens();
    // Offline, the token cannot be revoked; no copy of it remains on the device.
    this.anonymousApi.POST('/auth/logout', { body: { refreshToken } }).catch(() => undefined);
    await this.closeSession({ shouldEraseData: true });
  }

  private createSession(tokens: StoredTokens): Promise<Session> {
    const { anonymousApi, features, services } = this;
    // An expired token keeps the outbox for the same user's next sign-in.
    const onExpired = (error: ApiError): void =>
      void this.closeSession({ shouldEraseData: error.code === 'account_deleted' });
    return openSession({ anonymousApi, features, onExpired, services, tokens });
  }

  private async closeSession({ shouldEraseData }: { shouldEraseData: boolean }): Promise<void> {
    const { features, services, session } = this;
    if (!session) return;
    session.close();
    // A failed step must not leave the closed session on screen, or skip another step.
    await Promise.allSettled([
      services.tokenStore.clear(),
      shouldEraseData ? eraseUserData(services.database, session.userId) : Promise.resolve(),
    ]);
    this.setSession(null);
    await Promise.allSettled(features.map(async feature => feature.eraseDeviceData?.(services)));
    if (!shouldEraseData) return;
    await Promise.allSettled(
      features.map(async feature => feature.eraseUserFiles?.(services, session.userId))
    );
  }

  private setSession(session: Session | null): void {
    this.session = session;
    this.notifyListeners();
  }
}
