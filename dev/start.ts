import { resolve } from 'node:path';
import { startFrontend } from './preview/server/frontend';
import { startPreviewServer } from './preview/server/previewServer';

const DEFAULT_PORT = 5173;
const DEFAULT_DATA_DIRECTORY = resolve(__dirname, '../.data/preview');

function describeStartError(error: NodeJS.ErrnoException): string {
  return error.code === 'EADDRINUSE'
    ? `${error.message}. Set PORT to a free port.`
    : error.message;
}

async function startPreview(): Promise<void> {
  const frontend = await startFrontend({ watchesFiles: true });
  const server = await startPreviewServer({
    frontend,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    dataDirectory: resolve(
      process.env.DATA_DIRECTORY ?? DEFAULT_DATA_DIRECTORY,
    ),
    routesAllHosts: false,
  });

  if (!server.hasFfmpeg) {
    console.warn(
      'ffmpeg and ffprobe are not on PATH, so nothing is converted: MP3, M4A and HLS downloads are copied byte for byte.',
    );
  }
  console.log(`Amberclip preview: ${server.originUrl}`);

  // Closing the server ends its FFmpeg processes, which SIGTERM would leave running.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().finally(() => process.exit()));
  }
}

startPreview().catch(error => {
  console.error(`The preview did not start: ${describeStartError(error)}`);
  process.exit(1);
});
