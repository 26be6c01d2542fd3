import type { ReactNode } from 'react';
import { ExternalLink } from '@/components/ui';
import type { CveDetail } from '@/lib/contract/cve-detail';

type Reference = CveDetail['references'][number];

/** NVD writes "Vendor Advisory" where the CVE Program writes "vendor-advisory". */
export function isRemedy({ tags }: Reference): boolean {
  return tags.some((tag) => /^(patch|mitigation|vendor.advisory)$/i.test(tag));
}

export function ReferenceLink({ url, tags }: Reference): ReactNode {
  const label = url.replace(/^https?:\/\/(www\.)?/, '');
  return <ExternalLink oneLine url={url} label={label} detail={tags.join(', ')} />;
}
