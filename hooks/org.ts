import { createContext, useContext } from 'react';
import type { User } from '@/lib/contract/account';
import type { Organization } from '@/lib/contract/orgs';
import { hasRole, type Role } from '@/lib/domain/roles';
import { readStored, writeStored } from '@/services/client/storage';
import type { z } from 'zod';
import { mayStore, storagePrefix } from './session';

/** Whose data a tree of screens shows. It never changes under them: they are mounted anew. */
export type Scope = { user: User; org: Organization };

export const ScopeContext = createContext<Scope | null>(null);

export function useScope(): Scope {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('This screen must be inside an organization');
  return scope;
}

export function useOrg(): Organization {
  return useScope().org;
}

/** Whether the user has at least this role here. */
export function useCan(needed: Role): boolean {
  return hasRole(useOrg().role, needed);
}

type ScopedValue<Value> = { read(): Promise<Value | null>; write(value: Value): Promise<void> };

/** A value kept on the device for one user in one organization, and wiped with their cache. */
export function scopedValue<Value>(
  { user, org }: Scope,
  name: string,
  schema: z.ZodType<Value>,
): ScopedValue<Value> {
  const key = storagePrefix(user.id, org.id) + name;
  return {
    read: () => readStored(key, schema),
    write: async (value) => (mayStore(key) ? writeStored(key, value) : undefined),
  };
}
