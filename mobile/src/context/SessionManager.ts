import type { SignInResult } from '@sameroll/contracts/auth';

import { revokeSession } from '../api/auth';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import { eraseCachesOfAllAccounts } from '../offline/AccountStorage';
import { ObservableValue } from '../utils/ObservableValue';
import { type Account, type AppEnvironment, openAccount } from './openAccount';
import { readSession, type StoredSession, storeSession } from './storedSession';

type SessionState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signedOut' }
  | { status: 'profileRequired'; token: string; isParent: boolean }
  | { status: 'signedIn'; account: Account; isParent: boolean };

/** Moves the app between signed out and signed in. isParent records a sign-in through "I'm a parent". */
export class SessionManager {
  readonly state = new ObservableValue<SessionState>({ status: 'loading' });

  constructor(private readonly environment: AppEnvironment) {}

  /** A client for the requests that precede an open account. */
  createHttpClient(token?: string): HttpClient {
    return createHttpClient(this.environment.apiUrl, token);
  }

  async restoreSession(): Promise<void> {
    try {
      await this.activateSession(
        await readSession(this.environment.device),
        false,
      );
    } catch {
      // Not 'signedOut': the keychain can be briefly unreadable, and unsent work must survive that.
      this.state.setValue({ status: 'failed' });
    }
  }

  async startSession(result: SignInResult, isParent: boolean): Promise<void> {
    await this.activateSession(
      await storeSession(this.environment.device, result),
      isParent,
    );
  }

  /** Erases everything that this device holds for the account, unsent work included. */
  async signOut(): Promise<void> {
    const http = this.findAuthorizedClient();
    if (http) {
      // Offline, the token cannot be revoked, but no copy of it remains and it expires unused.
      revokeSession(http).catch(() => undefined);
    }
    await this.endSession({ keepsUnsentWork: false });
  }

  /** Returns to sign-in, and keeps the account's unsent work. */
  discardToken(): Promise<void> {
    return this.endSession({ keepsUnsentWork: true });
  }

  closeAccount(): void {
    this.getAccount()?.closeAccount();
  }

  private getAccount(): Account | null {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state.account : null;
  }

  private findAuthorizedClient(): HttpClient | undefined {
    const state = this.state.getValue();
    return state.status === 'profileRequired'
      ? this.createHttpClient(state.token)
      : this.getAccount()?.http;
  }

  private async activateSession(
    session: StoredSession | null,
    isParent: boolean,
  ): Promise<void> {
    if (!session?.profile) {
      this.state.setValue(
        session
          ? { status: 'profileRequired', token: session.token, isParent }
          : { status: 'signedOut' },
      );
      return;
    }
    const account = await openAccount(
      this.environment,
      session,
      session.profile,
    );
    account.lastRequestError.subscribe(() => {
      if (
        account.lastRequestError.getValue()?.code === 'unauthenticated' &&
        this.getAccount() === account
      ) {
        void this.discardToken();
      }
    });
    this.state.setValue({ status: 'signedIn', account, isParent });
  }

  private async endSession({
    keepsUnsentWork,
  }: {
    keepsUnsentWork: boolean;
  }): Promise<void> {
    const { secureStore, pushGateway } = this.environment.device;
    const account = this.getAccount();
    this.state.setValue({ status: 'loading' });
    account?.closeAccount();
    // One failing step must not prevent the others.
    await Promise.allSettled([
      secureStore.deleteSecret(),
      pushGateway.unregister(),
      account?.eraseCaches() ??
        eraseCachesOfAllAccounts(this.environment.device),
      keepsUnsentWork ? undefined : account?.storage.eraseAll(),
    ]);
    this.state.setValue({ status: 'signedOut' });
  }
}
