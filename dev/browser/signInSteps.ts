import type { Phone } from './openPhone';

/** Waits for the panel to show the code that was sent to address, and types it. */
export async function enterSignInCode(phone: Phone, address: string) {
  const code = await phone.panel
    .getByText(address)
    .first()
    .getByRole('code')
    .innerText();
  await phone.fillField('Code', code);
}
