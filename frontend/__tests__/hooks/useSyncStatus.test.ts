import { act } from '@testing-library/react-native';

import { buildErrorResponse, type RouteHandler } from '@/__tests__/support/fakeApi';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjects } from '@/hooks/useProjects';
import { useSyncStatus } from '@/hooks/useSyncStatus';

function useFirstProjectStatus() {
  const projectId = useProjects().projects?.[0]?.id ?? '';
  return { ...useProjectActions(), status: useSyncStatus(projectId) };
}

test.each<[string, string, RouteHandler]>([
  ['saved', 'the server has confirmed the edit', (_request, forward) => forward()],
  ['saving', 'the request is in flight', () => new Promise(() => {})],
  ['savedLocally', 'the server fails', () => buildErrorResponse(500, 'internal_error')],
  ['rejected', 'the server refuses the create', () => buildErrorResponse(409, 'project_limit_reached')],
])('is %s when %s', async (expectedStatus, _condition, respond) => {
  const { server, result } = await renderSignedInHook(useFirstProjectStatus);
  server.on('POST /projects', respond);

  await act(async () => result.current.createProject({ name: 'Lobby A' }));

  expect(result.current.status).toBe(expectedStatus);
});

test('is savedLocally while offline', async () => {
  const { result } = await renderSignedInHook(useFirstProjectStatus);
  await setOffline(true);

  await act(async () => result.current.createProject({ name: 'Lobby A' }));

  expect(result.current.status).toBe('savedLocally');
});
