import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { renderToStaticMarkup } from 'react-dom/server';
import { PROJECT_ROOT } from '@/dev/backend/project-root';
import { Page } from './Page';
import type { ActionFields, ConsolePanel } from './panel';

export interface RunningConsole {
  url: string;
  stop(): Promise<void>;
}

interface ActionRoute {
  Params: { panelId: string; actionName: string };
  Body: ActionFields;
}

const RENDER_INTERVAL_MS = 250;

const STATIC_DIRECTORIES = {
  '/': path.join(__dirname, 'public'),
  '/assets/': path.join(PROJECT_ROOT, 'assets'),
  '/fonts/': path.join(PROJECT_ROOT, 'node_modules', '@expo-google-fonts', 'inter'),
};

/** Sends each panel's markup as a server-sent event, at once and after every change. */
function streamPanels(panels: ConsolePanel[], response: ServerResponse): void {
  const sentMarkupById = new Map<string, string>();
  const sendChanges = (): void => {
    for (const panel of panels) {
      const markup = renderToStaticMarkup(panel.render());
      if (markup === sentMarkupById.get(panel.id)) continue;
      sentMarkupById.set(panel.id, markup);
      response.write(`data: ${JSON.stringify({ id: panel.id, markup })}\n\n`);
    }
  };
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  sendChanges();
  const timer = setInterval(sendChanges, RENDER_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}

export async function serveConsole(
  appUrl: string,
  panels: ConsolePanel[],
  port = 0,
): Promise<RunningConsole> {
  const server = fastify({ forceCloseConnections: true });
  // Only JSON remains, which a page of another origin cannot post.
  server.removeContentTypeParser('text/plain');
  for (const [prefix, root] of Object.entries(STATIC_DIRECTORIES)) {
    await server.register(fastifyStatic, { prefix, root, decorateReply: false });
  }

  server.get('/', (_request, reply) =>
    reply
      .type('text/html')
      .send(`<!doctype html>${renderToStaticMarkup(<Page appUrl={appUrl} panels={panels} />)}`),
  );
  server.get('/panels', (_request, reply) => streamPanels(panels, reply.hijack().raw));
  server.post<ActionRoute>('/panels/:panelId/:actionName', async ({ params, body }, reply) => {
    const action = panels.find(({ id }) => id === params.panelId)?.actions?.[params.actionName];
    if (!action) return reply.callNotFound();
    return { message: await action(body) };
  });

  const url = new URL(await server.listen({ host: '127.0.0.1', port }));
  // Browsers may deny storage to a frame from another site, so both use the same host name.
  url.hostname = new URL(appUrl).hostname;
  return { url: url.origin, stop: () => server.close() };
}
