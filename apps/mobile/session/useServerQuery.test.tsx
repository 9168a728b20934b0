import { Text } from '@forecount/ui';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { useServerQuery } from './useServerQuery';

function MemberCount() {
  const { organisationId } = useWorkspace();
  const { data } = useServerQuery({
    queryKey: ['members', organisationId],
    request: (apiClient) => apiClient.listMembers(organisationId),
  });
  return <Text>Members: {data?.length}</Text>;
}

it('keeps its result across restarts whose refetch fails', async () => {
  const app = await renderApp({ component: MemberCount });
  await app.setOnline(false);

  for (let restartCount = 0; restartCount < 2; restartCount += 1) {
    await app.advanceTime(5000);
    await app.restart('/test-component');
  }

  expect(screen.getByText('Members: 3')).toBeOnTheScreen();
});
