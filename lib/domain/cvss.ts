import type { CvssMetric } from './claim';

const VERSIONS: CvssMetric['version'][] = ['3.1', '4.0', '3.0', '2.0'];
const AUTHORS: CvssMetric['author'][] = ['nist', 'cna', 'other'];

const isPlaceholder = ({ score, vector }: CvssMetric) => score === 0 && !vector;

/** The distinct scores, the one to use first. Equals keep their order. */
export function rankCvss(metrics: CvssMetric[]): CvssMetric[] {
  return metrics
    .filter((metric) => !isPlaceholder(metric))
    .sort(
      (a, b) =>
        Number(a.score === 0) - Number(b.score === 0) ||
        VERSIONS.indexOf(a.version) - VERSIONS.indexOf(b.version) ||
        AUTHORS.indexOf(a.author) - AUTHORS.indexOf(b.author),
    )
    .filter(
      ({ version, score, vector }, index, ranked) =>
        ranked.findIndex(
          (m) => m.version === version && m.score === score && m.vector === vector,
        ) === index,
    );
}

const LEVELS = { N: 'None', L: 'Low', H: 'High', P: 'Partial', C: 'Complete' };

/** The base metrics of versions 2 to 4, by their code in a vector. */
const METRICS: Record<string, [name: string, values: Record<string, string>]> = {
  AV: [
    'Attack vector',
    {
      N: 'Over the network',
      A: 'From an adjacent network',
      L: 'Local access',
      P: 'Physical access',
    },
  ],
  AC: ['Attack complexity', { L: 'Low', M: 'Medium', H: 'High' }],
  AT: ['Special conditions', { N: 'None', P: 'Needed' }],
  PR: ['Privileges needed', { N: 'None', L: 'An ordinary account', H: 'An administrator' }],
  Au: ['Sign-ins needed', { N: 'None', S: 'One', M: 'Several' }],
  UI: ['User interaction', { N: 'None', R: 'Needed', P: 'Passive', A: 'Active' }],
  S: ['Reach', { U: 'Stays in the component', C: 'Spreads to other components' }],
  C: ['Confidentiality impact', LEVELS],
  I: ['Integrity impact', LEVELS],
  A: ['Availability impact', LEVELS],
  VC: ['Confidentiality impact', LEVELS],
  VI: ['Integrity impact', LEVELS],
  VA: ['Availability impact', LEVELS],
  SC: ['Confidentiality of other systems', LEVELS],
  SI: ['Integrity of other systems', LEVELS],
  SA: ['Availability of other systems', LEVELS],
};

/** A vector's base metrics in words. Temporal, environmental and unknown ones are left out. */
export function vectorInWords(vector: string): { metric: string; value: string }[] {
  const parts = new Set(vector.replace(/[()\s]/g, '').split('/'));
  return Object.entries(METRICS).flatMap(([code, [metric, values]]) =>
    Object.entries(values)
      .filter(([letter]) => parts.has(`${code}:${letter}`))
      .map(([, value]) => ({ metric, value })),
  );
}
