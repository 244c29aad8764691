import concurrently from 'concurrently';
import { PREVIEW_PORT, PREVIEW_URL } from './preview/server/address';

const { result } = concurrently(
  [
    { name: 'metro', command: 'npm:start' },
    {
      name: 'server',
      command: 'npm:server',
      env: { CORS_ORIGINS: `${PREVIEW_URL},http://localhost:${PREVIEW_PORT}` },
    },
    { name: 'preview', command: 'npm:preview' },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
