import { defineConfig } from 'orval';

export default defineConfig({
  wufud: {
    input: './server/openapi.json',
    output: {
      target: './src/api/generated/api.ts',
      client: 'axios',
      clean: true,
      urlEncodeParameters: true,
    },
  },
});
