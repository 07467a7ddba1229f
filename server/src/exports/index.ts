import {
  createExportEndpoint,
  getExportEndpoint,
  listExportsEndpoint,
  retryExportEndpoint,
} from '@/domain/api/exports';
import { registerDownloadRoute } from '../archive/downloads';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { createExportJob, getExportJob, listExportJobs, retryExportJob } from './jobs';
import { exportSweep } from './queue';

export const exportsFeature: ServerFeature = {
  routes: [
    defineRoute(createExportEndpoint, ({ context, principal, body }) =>
      createExportJob(context, principal, body),
    ),
    defineRoute(getExportEndpoint, ({ context, principal, params }) =>
      getExportJob(context, principal.organisationId, params.id),
    ),
    defineRoute(retryExportEndpoint, ({ context, principal, params }) =>
      retryExportJob(context, principal.organisationId, params.id),
    ),
    defineRoute(listExportsEndpoint, ({ context, principal, query }) =>
      listExportJobs(context, principal.organisationId, query.cursor),
    ),
  ],
  streamRoutes: registerDownloadRoute,
  intervals: [exportSweep],
};
