import type { FastifyInstance } from 'fastify';
import type { FeedData } from '../data';
import { badParameter, fileOf, sendFile, type Query } from './reply';

const DAY_PATTERN = /^\d{4}-\d\d-\d\d$/;
const NUMBER = /^\d+$/;
const UP_TO_100 = /^([1-9]\d?|100)$/;
const MSRC = 'api.msrc.microsoft.com/cvrf/v3.0';

const jsonFile = (value: unknown) => fileOf(JSON.stringify(value));

export function serveGithub(app: FastifyInstance, data: FeedData): void {
  const time = String.raw`\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d))?`;
  const parameters = {
    type: /^reviewed$/,
    modified: new RegExp(`^${time}\\.\\.${time}$`),
    sort: /^updated$/,
    direction: /^(asc|desc)$/,
    per_page: UP_TO_100,
    after: /^[\w-]+$/,
  };
  app.get<{ Querystring: Query }>('/api.github.com/advisories', (request, reply) => {
    const bad = badParameter(request, parameters);
    if (bad) return reply.status(422).send({ message: `Invalid request: ${bad}`, status: '422' });
    const { modified, direction, per_page: size = '30', after } = request.query;
    const [from = 0, to = Infinity] = modified?.split('..').map(Date.parse) ?? [];
    const found = data
      .github()
      .filter(({ updated_at: at }) => Date.parse(at) >= from && Date.parse(at) <= to)
      .sort((a, b) => a.updated_at.localeCompare(b.updated_at) * (direction === 'asc' ? 1 : -1));
    const start = after ? Number(Buffer.from(after, 'base64url').toString()) : 0;
    const end = start + Number(size);
    if (end < found.length) {
      const cursor = Buffer.from(String(end)).toString('base64url');
      const query = new URLSearchParams({ ...request.query, after: cursor } as Record<
        string,
        string
      >);
      reply.header('link', `<https://api.github.com/advisories?${query}>; rel="next"`);
    }
    return sendFile(reply, jsonFile(found.slice(start, end)));
  });
}

export function serveMsrc(app: FastifyInstance, data: FeedData): void {
  app.get(`/${MSRC}/updates`, () => ({
    '@odata.context': 'https://api.msrc.microsoft.com/$metadata#Updates',
    value: data.msrc().map(({ id, firstReleased, lastReleased }) => ({
      ID: id,
      Alias: id,
      Severity: null,
      InitialReleaseDate: firstReleased,
      CurrentReleaseDate: lastReleased,
      CvrfUrl: `https://${MSRC}/cvrf/${id}`,
    })),
  }));
  app.get<{ Params: { id: string } }>(`/${MSRC}/cvrf/:id`, ({ params, headers }, reply) => {
    const month = data.msrc().find(({ id }) => id === params.id);
    if (!month) return reply.status(404).send();
    return headers.accept === 'application/json'
      ? reply.type('application/json').send(month.json())
      : reply.type('application/xml').send('<?xml version="1.0"?><cvrfdoc/>');
  });
}

export function serveRedHat(app: FastifyInstance, data: FeedData): void {
  app.get<{ Querystring: Query }>(
    '/access.redhat.com/hydra/rest/securitydata/cve.json',
    (request, reply) => {
      const bad = badParameter(request, {
        after: DAY_PATTERN,
        page: /^[1-9]\d*$/,
        per_page: NUMBER,
      });
      if (bad) return reply.status(400).send({ message: `Found unpermitted parameter: ${bad}` });
      const { after = '', page = 1, per_page: size = 1000 } = request.query;
      const found = data
        .redhat()
        .filter((row) => row.public_date >= after)
        .sort((a, b) => b.public_date.localeCompare(a.public_date));
      const start = (Number(page) - 1) * Number(size);
      return found.slice(start, start + Number(size));
    },
  );
}

export function serveEuvd(app: FastifyInstance, data: FeedData): void {
  const parameters = {
    exploited: /^true$/,
    fromUpdatedDate: DAY_PATTERN,
    page: NUMBER,
    size: UP_TO_100,
  };
  app.get<{ Querystring: Query }>('/euvdservices.enisa.europa.eu/api/search', (request, reply) => {
    const bad = badParameter(request, parameters);
    if (bad) return reply.status(400).send({ error: `Bad parameter: ${bad}` });
    const { fromUpdatedDate = '1970-01-01', page = 0, size = 10 } = request.query;
    const found = data
      .euvd()
      .filter((item) => Date.parse(`${item.dateUpdated} UTC`) >= Date.parse(fromUpdatedDate));
    const start = Number(page) * Number(size);
    return { items: found.slice(start, start + Number(size)), total: found.length };
  });
}
