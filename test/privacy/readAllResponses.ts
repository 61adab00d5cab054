import {
  buildRequests,
  listOperations,
  sendApiRequest,
  type RequestExamples,
} from '../support/apiOperations';
import type { TestServer } from '../support/testServer';

/** Calls every read that needs a sign-in, once with each set of headers. */
export async function readAllResponses(
  server: TestServer,
  examples: RequestExamples,
  headerSets: Record<string, string>[],
) {
  const requests = listOperations(server.app)
    .filter(({ method, access }) => method === 'GET' && access !== 'public')
    .flatMap((operation) => buildRequests(operation, examples));
  const responses = [];
  for (const headers of headerSets) {
    for (const request of requests) {
      const response = await sendApiRequest(server, request, headers);
      responses.push({ url: request.url, status: response.status, text: await response.text() });
    }
  }
  return responses;
}
