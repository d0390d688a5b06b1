import sql from 'sql-template-tag';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when this process is ready to serve',
    access: 'public',
    handle: ({ db }) => db.one(sql`select 'ready' as status`),
  },
];
