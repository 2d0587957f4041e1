import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {deleteAccount} from './account.service';

export function registerAccountRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  app.delete('/account', {config: {auth: 'user'}}, async (request, reply) => {
    await deleteAccount(dependencies, request.userId);
    return reply.status(204).send();
  });
}
