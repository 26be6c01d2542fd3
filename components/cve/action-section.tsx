import type { ReactNode } from 'react';
import { ExternalLink, Fact, formatDate, Section, Text } from '@/components/ui';
import type { CveDetail } from '@/lib/contract/cve-detail';
import { FirstFew } from './first-few';

export function ActionSection({
  cve: { affected, fixes, kevEntry },
}: {
  cve: CveDetail;
}): ReactNode {
  const upgrades = affected.filter(({ fixedIn }) => fixedIn.length > 0);
  return (
    <Section padded title="What to do">
      <FirstFew>
        {[
          ...upgrades.map(({ product, fixedIn }, index) => (
            <Text key={`upgrade ${index}`} selectable>
              Update {product} to <Text variant="strong">{fixedIn.join(' or ')}</Text>
            </Text>
          )),
          ...fixes.map(({ product, fix, url }, index) => (
            <ExternalLink key={index} url={url ?? ''} label={fix} detail={product} />
          )),
        ]}
      </FirstFew>
      {upgrades.length + fixes.length === 0 && (
        <Text color="muted">The sources name no fixed version. Check the vendor’s advisory.</Text>
      )}
      {kevEntry && (
        <>
          <Fact label="KEV due date">{kevEntry.dueDate && formatDate(kevEntry.dueDate)}</Fact>
          <Fact label="KEV action">{kevEntry.requiredAction}</Fact>
          <Fact label="Ransomware">
            {kevEntry.ransomware ? 'Known to be used' : 'No known use'}
          </Fact>
        </>
      )}
    </Section>
  );
}
