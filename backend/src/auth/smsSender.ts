export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts each message as JSON to the operator's gateway. */
export function createGatewaySmsSender(gatewayUrl: string): SmsSender {
  return {
    async sendSms(sms) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(
          `SMS_GATEWAY_URL answered with status ${response.status}`,
        );
      }
    },
  };
}
