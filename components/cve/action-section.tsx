import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExternalLink, Fact, FirstFew, formatDate, Section, Text } from '@/components/ui';
import type { CveDetail } from '@/lib/contract/cve-detail';
import { isRemedy, ReferenceLink } from './reference-link';

const FEW = 3;

export function ActionSection({
  cve: { affected, fixes, kevEntry, references },
}: {
  cve: CveDetail;
}): ReactNode {
  const upgrades = affected.filter(({ fixedIn }) => fixedIn.length > 0);
  return (
    <Section padded title="What to do">
      <FirstFew few={FEW}>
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
        <View>
          <Text color="muted">The sources name no fixed version. Check the vendor’s advisory.</Text>
          {references
            .filter(isRemedy)
            .slice(0, FEW)
            .map((reference) => (
              <ReferenceLink key={reference.url} {...reference} />
            ))}
        </View>
      )}
      {kevEntry && (
        <>
          <Fact label="KEV due date">{kevEntry.dueDate && formatDate(kevEntry.dueDate)}</Fact>
          <Fact label="Ransomware">
            {kevEntry.ransomware ? 'Known to be used' : 'No known use'}
          </Fact>
          <View>
            <Text variant="small" color="muted">
              KEV action
            </Text>
            <Text selectable>{kevEntry.requiredAction}</Text>
          </View>
        </>
      )}
    </Section>
  );
}
