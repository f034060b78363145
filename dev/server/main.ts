import { viteConfig } from '../vite.config';

// tsx runs this file. Vite's own config loader cannot load the CommonJS libraries that the datasets use.
async function startServer(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({ ...viteConfig, configFile: false });
  await server.listen();
  console.log(`Davit preview: ${server.resolvedUrls?.local[0]}`);
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
