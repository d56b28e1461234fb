import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

/** Waits until the signed-in app has no query in progress. */
export async function waitForIdleQueries(): Promise<void> {
  const queryClients: QueryClient[] = screen
    .UNSAFE_getAllByType(QueryClientProvider)
    .map(provider => provider.props.client);
  await waitFor(() =>
    expect(queryClients.some(client => client.isFetching())).toBe(false),
  );
}
