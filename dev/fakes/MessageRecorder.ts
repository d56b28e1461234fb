/** Records the messages of a fake sender, and can fail as a real one does. */
export class MessageRecorder<Message extends { to: string; text: string }> {
  readonly messages: Message[] = [];
  private shouldFail = false;

  constructor(private readonly onMessage?: (message: Message) => void) {}

  failNextDelivery(): void {
    this.shouldFail = true;
  }

  findLatestCode(to: string): string | undefined {
    return this.messages
      .findLast(message => message.to === to)
      ?.text.match(/\d{6}/)?.[0];
  }

  protected recordMessage(message: Message): Promise<void> {
    if (this.shouldFail) {
      this.shouldFail = false;
      return Promise.reject(new Error('connect ECONNREFUSED'));
    }
    this.messages.push(message);
    this.onMessage?.(message);
    return Promise.resolve();
  }
}
