import { register } from 'prom-client';

import { showMetrics, showReadiness } from '../controllers/monitoring.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when this process is ready to serve',
    access: 'public',
    handle: showReadiness,
  },
  {
    method: 'get',
    path: '/metrics',
    summary: 'Figures for Prometheus',
    access: 'operator',
    file: register.contentType,
    handle: showMetrics,
  },
];
