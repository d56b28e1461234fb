type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** A runtime permission. The system prompts once; later requests return the stored status. */
export class FakePermission {
  /** Assign it to simulate a change in the system settings. */
  status: PermissionStatus = 'undetermined';
  /** What the user chooses in the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';

  isGranted(): boolean {
    return this.status === 'granted';
  }

  requestAccess(): boolean {
    if (this.status === 'undetermined') {
      this.status = this.promptResult;
    }
    return this.isGranted();
  }

  assertGranted(methodName: string): void {
    if (!this.isGranted()) {
      throw new Error(
        `${methodName} requires permission status granted, received ${this.status}`,
      );
    }
  }
}
