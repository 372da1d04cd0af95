import type { AuthSession, Catalog, NewProject, Project } from '@/types/api';

import { API_URL } from './environment';

/** Calls the real server as the user of `session`, and throws unless it succeeds. */
export async function sendApiRequest<Result>(
  session: AuthSession,
  method: string,
  route: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${API_URL}${route}`, {
    method,
    headers: { Authorization: `Bearer ${session.accessToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export async function listProjects(session: AuthSession): Promise<Project[]> {
  return (await sendApiRequest<{ items: Project[] }>(session, 'GET', '/projects')).items;
}

export async function getOptionIdsByCode(session: AuthSession): Promise<Record<string, string>> {
  const { options } = await sendApiRequest<Catalog>(session, 'GET', '/catalog');
  return Object.fromEntries(options.map((option) => [option.code, option.id]));
}

/** Creates a project on the server. An open app shows it after `page.reload()`. */
export function seedProject(session: AuthSession, values: NewProject): Promise<Project> {
  return sendApiRequest(session, 'POST', '/projects', values);
}

/** Creates a Complete walnut and champagne cabin; `values` override its fields. */
export async function seedCompleteProject(session: AuthSession, values: NewProject): Promise<Project> {
  const optionIds = await getOptionIdsByCode(session);
  const project = await seedProject(session, {
    doorOptionId: optionIds['DR-01'],
    doorFinish: 'Champagne hairline',
    wallOptionId: optionIds['WL-14'],
    ceilingOptionId: optionIds['CL-07'],
    floorOptionId: optionIds['FL-07'],
    ...values,
  });
  return sendApiRequest(session, 'PATCH', `/projects/${project.id}`, {
    status: 'Complete',
    updatedAt: new Date().toISOString(),
  });
}
