import type { StoredTokens, TokenStore } from '../native';
import { ApiError } from './errors';

interface CredentialsOptions {
  tokens: StoredTokens;
  tokenStore: TokenStore;
  requestTokens: (refreshToken: string) => Promise<Omit<StoredTokens, 'userId'>>;
  /** Called when the server refuses the refresh token. */
  onExpired: (error: ApiError) => void;
}

/** The tokens of one signed-in user. A later sign-in gets another instance. */
export class Credentials {
  private tokens: StoredTokens;
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(private readonly options: CredentialsOptions) {
    this.tokens = options.tokens;
  }

  getTokens(): StoredTokens {
    return this.tokens;
  }

  /** Calls `send` with the access token, and once more with a new token after a 401. */
  async authorize<Result extends { status: number }>(
    send: (accessToken: string) => Promise<Result>
  ): Promise<Result> {
    const { accessToken } = this.tokens;
    const result = await send(accessToken);
    if (result.status !== 401) return result;
    if (accessToken === this.tokens.accessToken) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => (this.pendingRefresh = null));
      await this.pendingRefresh;
    }
    return send(this.tokens.accessToken);
  }

  /** Stops a refresh that is still in flight from overwriting the next user's tokens. */
  close(): void {
    this.isClosed = true;
  }

  private async refreshTokens(): Promise<void> {
    try {
      const { accessToken, refreshToken } = await this.options.requestTokens(
        this.tokens.refreshToken
      );
      this.tokens = { userId: this.tokens.userId, accessToken, refreshToken };
      if (!this.isClosed) await this.options.tokenStore.save(this.tokens);
    } catch (error) {
      if (!this.isClosed && error instanceof ApiError && error.status === 401) {
        this.options.onExpired(error);
      }
      throw error;
    }
  }
}
