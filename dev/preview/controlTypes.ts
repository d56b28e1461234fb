export interface SignInCode {
  address: string;
  code: string;
}

export interface TestLogin {
  username: string;
  displayName: string;
  email: string;
  phone?: string;
}

export interface TestSession {
  token: string;
}

/** What the panel asks of the dev backend. */
export interface BackendControls {
  listSignInCodes(): SignInCode[];
  listTestLogins(): readonly TestLogin[];
  createTestSession(username: string): Promise<TestSession>;
}
