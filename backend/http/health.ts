import { route } from './route';

export const healthRoute = route({
  method: 'GET',
  path: '/health',
  access: 'anyone',
  async handle({ services }) {
    const server = await services.db.selectFrom('server').select('id').executeTakeFirstOrThrow();
    return { status: 'ok', serverId: server.id };
  },
});
