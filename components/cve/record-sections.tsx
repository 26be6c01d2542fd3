import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExternalLink, Fact, FirstFew, Section, Text } from '@/components/ui';
import type { CveDetail } from '@/lib/contract/cve-detail';
import { isRemedy, ReferenceLink } from './reference-link';

function Vectors({ cve: { cvssMetrics, vectorInWords, cwes } }: { cve: CveDetail }): ReactNode {
  if (cvssMetrics.length + cwes.length === 0) return null;
  return (
    <Section padded title="How it is attacked">
      {vectorInWords.map(({ metric, value }) => (
        <Fact key={metric} label={metric}>
          {value}
        </Fact>
      ))}
      <Fact label="Weakness">{cwes.join(', ')}</Fact>
      {cvssMetrics.map(({ version, score, provider, vector }, index) => (
        <View key={index}>
          <Text variant="label">
            CVSS {version}: {score.toFixed(1)} from {provider}
            {index === 0 ? ' (used)' : ''}
          </Text>
          <Text variant="small" color="muted" selectable>
            {vector}
          </Text>
        </View>
      ))}
    </Section>
  );
}

/** The record itself: vectors, products, sources and references. */
export function RecordSections({ cve }: { cve: CveDetail }): ReactNode {
  const { affected, sources } = cve;
  const references = [...cve.references].sort((a, b) => Number(isRemedy(b)) - Number(isRemedy(a)));
  return (
    <>
      <Vectors cve={cve} />
      {affected.length > 0 && (
        <Section padded title="Affected products">
          <FirstFew>
            {affected.map(({ product, versions }, index) => (
              <View key={index}>
                <Text selectable>{product}</Text>
                <Text variant="small" color="muted" selectable>
                  {versions.join('; ') || 'Versions not given'}
                </Text>
              </View>
            ))}
          </FirstFew>
        </Section>
      )}
      {sources.length > 0 && (
        <Section padded title="Sources">
          <View>
            {sources.map(({ name, url }, index) => (
              <ExternalLink key={index} url={url} label={name} />
            ))}
          </View>
        </Section>
      )}
      {references.length > 0 && (
        <Section padded title="References">
          <View>
            <FirstFew>
              {references.map((reference) => (
                <ReferenceLink key={reference.url} {...reference} />
              ))}
            </FirstFew>
          </View>
        </Section>
      )}
    </>
  );
}
