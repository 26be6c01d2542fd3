import {
  countFindings,
  exportFindings,
  getFinding,
  listFindingGroups,
  listFindings,
  setFindingStatus,
  setGroupStatus,
} from '@/lib/contract/findings';
import { utcDay } from '@/lib/domain/time';
import type { Context } from '../../context';
import { readCounts } from '../../features/findings/counts';
import { readFinding } from '../../features/findings/detail';
import { exportCsv } from '../../features/findings/export';
import { readGroups } from '../../features/findings/groups';
import { readFindings } from '../../features/findings/list';
import { setStatus, setStatusOfGroup } from '../../features/findings/status';
import type { Serve } from '../api';

export function findingsRoutes(serve: Serve, ctx: Context): void {
  serve(listFindings, ({ org, query }) => org.run((tx) => readFindings(tx, query, ctx.now())));
  serve(countFindings, ({ org, query }) => org.run((tx) => readCounts(tx, query)));
  serve(listFindingGroups, ({ org, query }) => org.run((tx) => readGroups(tx, query, ctx.now())));
  serve(getFinding, ({ org, params }) => org.run((tx) => readFinding(tx, params.fid, ctx.now())));

  serve(exportFindings, async ({ org, user, query, reply }) => {
    const csv = await exportCsv(ctx, org.id, user, query);
    reply.header('content-disposition', `attachment; filename="findings-${utcDay(ctx.now())}.csv"`);
    return csv;
  });

  serve(setFindingStatus, async ({ org, user, params, body }) => {
    const finding = await org.run(async (tx) => {
      await setStatus(tx, params.fid, { ...body, actor: user, at: ctx.now() });
      return readFinding(tx, params.fid, ctx.now());
    });
    await ctx.queue.wake('reconcile', [org.id]);
    return finding;
  });

  serve(setGroupStatus, async ({ org, user, params, query, body }) => {
    const decision = { ...body, actor: user, at: ctx.now() };
    const filter = { ...query, group: params.key };
    const changed = await org.run((tx) => setStatusOfGroup(tx, filter, decision));
    await ctx.queue.wake('reconcile', [org.id]);
    return { changed };
  });
}
