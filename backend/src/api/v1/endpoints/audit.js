import { auditEntry, auditQuery } from '#schemas/privacy.js';
import { page } from '#schemas/shapes.js';
import { exportAuditLog, listAuditLog } from '#services/privacy/auditLog.js';

export default [
  {
    route: 'GET /audit',
    summary: "The organization's audit log, newest first",
    access: 'admin',
    query: auditQuery,
    returns: page(auditEntry),
    run: (ctx, { query }) => listAuditLog(ctx, query),
  },
  {
    route: 'GET /audit/export',
    summary: 'The whole audit log',
    access: 'admin',
    transaction: false,
    produces: 'text/csv',
    run: exportAuditLog,
  },
];
