import type { Area } from '../area';

/** Every fleet in the stand-in has the first; only an inventory finds the second. */
const SHARED_CVES = ['CVE-2099-0003', 'CVE-2099-0001'];
export const forSharedCves = () => SHARED_CVES.map((cveId) => ({ params: { cveId } }));

export const area: Area = {
  routes: {
    'GET /sources': { access: 'user' },
    'GET /orgs/:id/cves': {
      access: 'member',
      calls: () => [
        {},
        { query: { group: 'environment' } },
        { query: { group: 'kev', days: '30' } },
        { query: { q: 'injection' } },
      ],
    },
    'GET /orgs/:id/feed': { access: 'member', calls: () => [{}, { query: { days: '30' } }] },
    'GET /orgs/:id/cves/:cveId': { access: 'member', calls: forSharedCves },
  },
};
