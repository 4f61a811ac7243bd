import { QueryClientProvider } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { startLocalServer } from '../../../test/local-server';
import { createTestQueryClient } from '../../../test/providers';
import { followDuty } from '../../services/duty/sharing';
import PositionSharing from './PositionSharing';

jest.mock('../../services/duty/sharing', () => ({ followDuty: jest.fn() }));
jest.mock('../../queries/duty', () => ({ useLocationAccess: () => ({ location: 'always' }) }));
jest.mock('../../queries/demo', () => ({ useIsSimulated: () => false }));

const server = startLocalServer();

test('sharing starts at once, also when a screen read the profile a moment earlier', async () => {
  const onDuty = { standing: 'verified', onDuty: true };
  server.answer = () => ({ body: onDuty });
  const queries = createTestQueryClient();
  queries.setQueryDefaults(['jobs'], { staleTime: Infinity });
  queries.setQueryData(['jobs', 'profile'], { standing: 'pending', onDuty: false });
  render(
    <QueryClientProvider client={queries}>
      <PositionSharing />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(followDuty.mock.calls).toEqual([[onDuty]]), { timeout: 30_000 });
});
