import { screen } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestFamily, setLimits } from '../../dev/testing/testParents';

const backend = setUpTestBackend();

const SEND_AS_INSTANT = { name: 'Send as Instant' };

test('acceptance 11: Send as Instant is absent while the parent has Instants disabled', async () => {
  const family = await createTestFamily(backend, { disabled: ['instants'] });
  await renderApp(backend, family.teen);

  await takePhoto();

  expect(screen.getByRole('button', { name: 'Post' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', SEND_AS_INSTANT)).toBeNull();

  await setLimits(family, { disabled: [] });

  expect(await screen.findByRole('button', SEND_AS_INSTANT)).toBeOnTheScreen();
});
