/** The pages load Inter from this server, so that no third party learns of a visit. */
import { createReadStream } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerConfig } from '../../config';
import { createPublicUrl } from '../../public-url';

const FONT_PATHS = {
  '400': require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  '600': require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const paramsSchema = z.object({ weight: z.enum(['400', '600']) });

export function declareFontFaces(config: ServerConfig): string {
  const rules = Object.keys(FONT_PATHS).map((weight) => {
    const url = createPublicUrl(config, `/fonts/inter/${weight}`);
    return `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url("${url}"); }`;
  });
  return rules.join('\n');
}

export function registerFontRoute(app: FastifyInstance): void {
  app.get<{ Params: z.infer<typeof paramsSchema> }>(
    '/fonts/inter/:weight',
    { config: { access: 'public' }, schema: { params: paramsSchema } },
    ({ params }, reply) =>
      reply
        .type('font/ttf')
        .header('cache-control', 'public, max-age=2592000')
        .send(createReadStream(FONT_PATHS[params.weight])),
  );
}
