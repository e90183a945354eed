import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  parser: {
    filters: {
      tags: { include: ['auth', 'users', 'trips', 'packages', 'ratings'] },
      orphans: false,
    },
  },
  plugins: [
    '@hey-api/client-axios',
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false, client: false },
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
});
