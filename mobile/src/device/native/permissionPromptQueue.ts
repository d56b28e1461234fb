let lastPrompt: Promise<unknown> = Promise.resolve();

/**
 * Calls showPrompt after every earlier prompt has been answered. Android cancels a request that
 * overlaps another, and ReactActivity keeps one result listener, so the first would never settle.
 */
export function enqueuePermissionPrompt<Result>(
  showPrompt: () => Promise<Result>,
): Promise<Result> {
  const prompt = lastPrompt.then(() => showPrompt());
  lastPrompt = prompt.catch(() => undefined);
  return prompt;
}
