import { getLogo, removeLogo, uploadLogo } from '@/lib/contract/branding';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import { toLogo } from '../../features/branding/image';
import { readLogo, setLogo } from '../../features/branding/logo';
import type { Serve } from '../api';

export function brandingRoutes(serve: Serve, ctx: Context): void {
  serve(getLogo, async ({ org }) => {
    const png = await org.run(readLogo);
    if (!png) throw notFound('Logo');
    return png;
  });
  serve(uploadLogo, async (call) =>
    setLogo(ctx, call, await toLogo(Buffer.from(call.body.data, 'base64'))),
  );
  serve(removeLogo, (call) => setLogo(ctx, call, null));
}
