import type { Access } from '@/lib/contract/route';
import type { ApiClient } from '../support/api';
import type { TestServer } from '../support/server';

/** An organization under test. */
export type Tenant = {
  id: string;
  /** `/orgs/<id>` */
  path: string;
  owner: ApiClient;
  /** A word that only this organization's data holds, such as `tenant-a`. */
  marker: string;
  /** Which of the stand-in's vendor accounts it connects. */
  account: number;
  /** What `fill` left for the calls, such as `findingId`. */
  ids: Record<string, string>;
};

/** One request. `params` fills the path, apart from `:id`. */
export type Call = {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
};

export type Row = {
  /** Who may call, written out again here so that a slip in the contract is caught. */
  access: Access;
  /**
   * Requests that succeed for `caller` in this organization; the default is one with no input. It
   * is asked again before each use, so it can make a thing to delete. The walk also sends one
   * organization's requests under the other's path, so name ids wherever the route takes them.
   */
  calls?(tenant: Tenant, server: TestServer, caller: ApiClient): Call[] | Promise<Call[]>;
  /** The status for another organization's id in the query or body, if not 404 (a filter gives 200). */
  foreignStatus?: number;
  /** Statuses that also mean "let in", such as the 429 of a second "Sync now". */
  alsoAdmitted?: number[];
  /** The call undoes the organization or its members, so each success is tried on a fresh one. */
  destructive?: true;
  /** A read that adds to the audit log. */
  audited?: true;
  /** Puts back what a successful call took away. */
  restore?(tenant: Tenant, server: TestServer): Promise<void>;
};

/** Each file in routes/ exports one of these as `area`. */
export type Area = {
  /** Areas fill in rising order; the default is 1, and what others build on has 0. */
  order?: number;
  /** Puts rows into each of the area's tenant tables, through the API, with the marker in their text. */
  fill?(tenant: Tenant, server: TestServer): Promise<void>;
  /** SQL, run inside an organization, that gives a row to each table that `fill` leaves empty. */
  plant?: string[];
  /** What no GET shows, such as a digest, as of `instant`. It must leave the tables as they were. */
  observe?(tenant: Tenant, server: TestServer, instant: Date): Promise<unknown>;
  /** By method and path, such as `GET /orgs/:id/members`. */
  routes: Record<string, Row>;
};
