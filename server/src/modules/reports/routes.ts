import { z } from 'zod';
import { toSinglePage } from '../../database/paging.ts';
import { defineRoute } from '../../http/route.ts';
import { createPageSchema, dateSchema, pageQuerySchema } from '../../http/schemas.ts';
import { XLSX_MEDIA_TYPE } from '../../spreadsheets/write-spreadsheet.ts';
import { batchParamsSchema, batchSchema } from '../catalogue/schemas.ts';
import { listAllBalances, listBalances } from './balances.ts';
import { getCollectionReport } from './daily-collection.ts';
import {
  exportBalances,
  exportCollection,
  exportMonthlyCollection,
  exportOccupancy,
  exportRoster,
} from './exports.ts';
import { getRoster } from './roster.ts';
import {
  balanceLineSchema,
  collectionReportSchema,
  monthlyCollectionSchema,
  monthSchema,
  rosterSchema,
} from './schemas.ts';
import { listMonthlyCollection, listOccupancy } from './trends.ts';

const REPORT = { method: 'get', access: 'admin' } as const;
const EXPORT = { ...REPORT, produces: [XLSX_MEDIA_TYPE] } as const;

const dayQuerySchema = z.object({ date: dateSchema });
const monthQuerySchema = z.object({ month: monthSchema });

export const reportRoutes = [
  defineRoute(
    {
      ...REPORT,
      path: '/admin/reports/collection',
      operationId: 'getCollectionReport',
      query: dayQuerySchema,
      response: collectionReportSchema,
    },
    ({ context, query }) => getCollectionReport(context, query.date),
  ),
  defineRoute(
    {
      ...EXPORT,
      path: '/admin/reports/collection/export',
      operationId: 'exportCollectionReport',
      query: dayQuerySchema,
    },
    async ({ context, query }) =>
      exportCollection(query.date, await getCollectionReport(context, query.date)),
  ),

  defineRoute(
    {
      ...REPORT,
      path: '/admin/reports/balances',
      operationId: 'listBalances',
      query: pageQuerySchema,
      response: createPageSchema(balanceLineSchema),
    },
    ({ context, query }) => listBalances(context, query),
  ),
  defineRoute(
    { ...EXPORT, path: '/admin/reports/balances/export', operationId: 'exportBalances' },
    async ({ context }) => exportBalances(await listAllBalances(context)),
  ),

  defineRoute(
    {
      ...REPORT,
      path: '/admin/reports/monthly',
      operationId: 'listMonthlyCollection',
      response: createPageSchema(monthlyCollectionSchema),
    },
    async ({ context }) => toSinglePage(await listMonthlyCollection(context)),
  ),
  defineRoute(
    { ...EXPORT, path: '/admin/reports/monthly/export', operationId: 'exportMonthlyCollection' },
    async ({ context }) => exportMonthlyCollection(await listMonthlyCollection(context)),
  ),

  defineRoute(
    {
      ...REPORT,
      path: '/admin/reports/occupancy',
      operationId: 'listOccupancy',
      query: monthQuerySchema,
      response: createPageSchema(batchSchema),
    },
    async ({ context, query }) => toSinglePage(await listOccupancy(context, query.month)),
  ),
  defineRoute(
    {
      ...EXPORT,
      path: '/admin/reports/occupancy/export',
      operationId: 'exportOccupancy',
      query: monthQuerySchema,
    },
    async ({ context, query }) =>
      exportOccupancy(query.month, await listOccupancy(context, query.month)),
  ),

  defineRoute(
    {
      ...REPORT,
      path: '/admin/batches/{batchId}/roster',
      operationId: 'getRoster',
      params: batchParamsSchema,
      response: rosterSchema,
    },
    ({ context, params }) => getRoster(context, params.batchId),
  ),
  defineRoute(
    {
      ...EXPORT,
      path: '/admin/batches/{batchId}/roster/export',
      operationId: 'exportRoster',
      params: batchParamsSchema,
    },
    async ({ context, params }) => exportRoster(await getRoster(context, params.batchId)),
  ),
];
